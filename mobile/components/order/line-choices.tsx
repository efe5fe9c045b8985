import type { OrderLine } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { describeLineChoices } from '@/lib/text/describe-order'

interface Props {
  line: Pick<OrderLine, 'options' | 'request' | 'isReward'>
}

/**
 * A line's options and request. A reward line shows $0.00, so each of its paid
 * options gets a row with its own price.
 */
export function LineChoices({ line }: Props) {
  const paidExtras = line.options.filter(
    (option) => line.isReward && option.priceDeltaCents > 0,
  )
  const summary = describeLineChoices({
    options: line.options.filter((option) => !paidExtras.includes(option)),
    request: line.request,
  })
  return (
    <>
      {summary !== '' && (
        <AppText size="secondary" tone="muted">
          {summary}
        </AppText>
      )}
      {paidExtras.map((option) => (
        <View key={option.id} className="flex-row justify-between gap-3">
          <AppText size="secondary" tone="muted" className="shrink">
            {option.name}
          </AppText>
          <AppText size="secondary" tone="muted">
            +{formatCents(option.priceDeltaCents)}
          </AppText>
        </View>
      ))}
    </>
  )
}
