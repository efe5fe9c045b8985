import type { Order } from '@second-steep/domain/contracts/order'
import { formatInteger } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { joinDetails } from '@/lib/text/describe-order'
import { isOrderReversed } from '@/lib/text/describe-refund'

export function HistoryCardCoins({ order }: { order: Order }) {
  const { t } = useTranslation('history')
  const { coinsEarned, coinsSpent } = order
  if (isOrderReversed(order) || coinsEarned + coinsSpent === 0) return null
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails([
        coinsEarned > 0 && t('coinsEarned', { count: coinsEarned }),
        coinsSpent > 0 && t('coinsSpent', { count: coinsSpent }),
      ])}
      className="flex-row items-center gap-1"
    >
      <CoinGlyph size={16} />
      <AppText size="secondary" tone="muted">
        {joinDetails([
          coinsEarned > 0 && `+${formatInteger(coinsEarned)}`,
          coinsSpent > 0 && `−${formatInteger(coinsSpent)}`,
        ])}
      </AppText>
    </View>
  )
}
