import type { Order, OrderLine } from '@second-steep/domain/contracts/order'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { OrderLineRow } from '@/components/order/order-line-row'
import { DelayedSpinner } from '@/components/ui/spinner'
import { TextButton } from '@/components/ui/text-button'
import { useReorder } from '@/hooks/order/use-reorder'

export function ReceiptLine({
  order,
  line,
}: {
  order: Order
  line: OrderLine
}) {
  const { t } = useTranslation('history')
  const { startReorder, isBusy } = useReorder(order, line)
  return (
    <OrderLineRow line={line}>
      <View className="-my-2.5 flex-row items-center gap-2">
        <TextButton
          label={t('receipt.addAgain')}
          aria-label={t('receipt.addAgainLabel', { name: line.name })}
          size="secondary"
          onPress={startReorder}
        />
        {isBusy && <DelayedSpinner />}
      </View>
    </OrderLineRow>
  )
}
