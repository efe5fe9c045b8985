import {
  getNextTierProgress,
  GOLD_SPOON_MULTIPLIER,
  TIER_NAMES,
} from '@second-steep/domain/coins'
import type { User } from '@second-steep/domain/contracts/user'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CoinBurst } from '@/components/rewards/coin-burst'
import { TierEmblem } from '@/components/rewards/tier-emblem'
import { AppText } from '@/components/ui/app-text'
import { RoundButton } from '@/components/ui/round-button'
import { useTierPromotion } from '@/hooks/rewards/use-tier-promotion'
import { useAnnouncement } from '@/hooks/use-announcement'

export function TierCelebration({ member }: { member: User }) {
  const { t } = useTranslation(['home', 'common'])
  const { isPromoted, dismissPromotion } = useTierPromotion(member)
  const title = t('promotion.title', { tier: TIER_NAMES[member.tier] })
  useAnnouncement(isPromoted ? title : undefined)
  if (!isPromoted) return null

  const next = getNextTierProgress(member.lifetimeCoins)
  const multiplier = GOLD_SPOON_MULTIPLIER
  return (
    <View
      role="status"
      className="flex-row rounded-feature border border-accent bg-accent-tint"
    >
      <View className="flex-1 flex-row items-center gap-3 py-3.5 pl-3.5">
        <View>
          <CoinBurst radius={72} />
          <TierEmblem tier={member.tier} size={56} />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText size="input" weight="bold">
            {title}
          </AppText>
          <AppText size="secondary">
            {next
              ? t('promotion.next', { tier: TIER_NAMES[next.tier], multiplier })
              : t('promotion.top', { multiplier })}
          </AppText>
        </View>
      </View>
      <RoundButton
        icon="close"
        background="none"
        label={t('common:dismiss')}
        onPress={dismissPromotion}
      />
    </View>
  )
}
