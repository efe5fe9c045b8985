import type { ReferralSummary } from '@second-steep/domain/contracts/referral'
import { REFERRAL_BONUS_COINS } from '@second-steep/domain/limits'
import { formatInteger } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'

function CountTile({ label, count }: { label: string; count: number }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      className="flex-1 items-center rounded-card bg-card px-2.5 py-3"
    >
      <AppText size="heading" weight="bold">
        {formatInteger(count)}
      </AppText>
      <AppText size="caption" tone="muted" className="text-center">
        {label}
      </AppText>
    </View>
  )
}

export function ReferralCounts({ joined, qualified }: ReferralSummary) {
  const { t } = useTranslation('invite')
  return (
    <View className="flex-row gap-2">
      <CountTile label={t('counts.joined', { count: joined })} count={joined} />
      <CountTile
        label={t('counts.qualified', { count: qualified })}
        count={qualified}
      />
      <CountTile
        label={t('counts.coins')}
        count={qualified * REFERRAL_BONUS_COINS}
      />
    </View>
  )
}
