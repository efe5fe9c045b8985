import type { Order } from '@second-steep/domain/contracts/order'
import { View } from 'react-native'

import { Panel } from '@/components/ui/panel'
import { ValueRow } from '@/components/ui/value-row'
import { listPaymentRows, listTotalRows } from '@/lib/text/describe-receipt'

export function ReceiptTotals({ order }: { order: Order }) {
  return (
    <Panel className="gap-1.5">
      {listTotalRows(order).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      <View className="my-1.5 h-px bg-line" />
      {listPaymentRows(order).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Panel>
  )
}
