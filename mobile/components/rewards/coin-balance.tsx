import type { User } from '@second-steep/domain/contracts/user'
import { formatInteger } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { useCountUp } from '@/hooks/use-count-up'
import { useIsCompact } from '@/hooks/use-is-compact'

import { TierBadge } from './tier-badge'

/** A larger balance leaves no room for the tier badge beside it. */
const MAX_INLINE_BALANCE = 999

// A separate component, so that a frame of the count-up renders nothing else.
function BalanceAmount({ coinBalance }: { coinBalance: number }) {
  const { t } = useTranslation('rewards')
  const displayedBalance = useCountUp(coinBalance)
  return (
    <View
      accessible
      role="img"
      aria-label={t('balance.label', { count: coinBalance })}
      className="flex-row items-center gap-2.5"
    >
      <CoinGlyph size={36} />
      <View className="flex-row items-baseline gap-1.5">
        <AppText
          size="balance"
          weight="bold"
          tone="on-matcha"
          maxFontSizeMultiplier={1.2}
        >
          {formatInteger(displayedBalance).replace('-', '−')}
        </AppText>
        <AppText size="row" weight="medium" tone="on-matcha-muted">
          {t('balance.unit', { count: coinBalance })}
        </AppText>
      </View>
    </View>
  )
}

/** The balance and tier badge, for a matcha card. */
export function CoinBalance({ member }: { member: User }) {
  const { t } = useTranslation('rewards')
  const { coinBalance, tier } = member
  const isStacked = useIsCompact() || Math.abs(coinBalance) > MAX_INLINE_BALANCE
  return (
    <View>
      {isStacked && (
        <View className="flex-row items-center justify-between gap-2">
          <AppText weight="medium" tone="on-matcha-muted" className="shrink">
            {t('balance.title')}
          </AppText>
          <TierBadge tier={tier} />
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <BalanceAmount coinBalance={coinBalance} />
        {!isStacked && <TierBadge tier={tier} />}
      </View>
      {coinBalance < 0 && (
        <AppText size="secondary" tone="on-matcha-muted" className="mt-1">
          {t('balance.negative')}
        </AppText>
      )}
    </View>
  )
}
