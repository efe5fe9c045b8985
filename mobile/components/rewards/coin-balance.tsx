import type { User } from '@second-steep/domain/contracts/user'
import { formatInteger } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { useCountUp } from '@/hooks/use-count-up'

import { TierBadge } from './tier-badge'

// A separate component, so that each animation frame renders only the digits.
function BalanceDigits({ coinBalance }: { coinBalance: number }) {
  return (
    <AppText
      size="balance"
      weight="bold"
      tone="on-matcha"
      maxFontSizeMultiplier={1.3}
    >
      {formatInteger(useCountUp(coinBalance)).replace('-', '−')}
    </AppText>
  )
}

/** The balance and tier badge, for a matcha card. */
export function CoinBalance({ member }: { member: User }) {
  const { t } = useTranslation('rewards')
  const { coinBalance, tier } = member
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View
          accessible
          role="img"
          aria-label={t('balance.label', { count: coinBalance })}
          className="flex-row items-center gap-2.5"
        >
          <CoinGlyph size={36} />
          <View className="flex-row items-baseline gap-2">
            <BalanceDigits coinBalance={coinBalance} />
            <AppText size="row" weight="medium" tone="on-matcha-muted">
              {t('balance.unit', { count: coinBalance })}
            </AppText>
          </View>
        </View>
        <TierBadge tier={tier} />
      </View>
      {coinBalance < 0 && (
        <AppText size="secondary" tone="on-matcha-muted">
          {t('balance.negative')}
        </AppText>
      )}
    </View>
  )
}
