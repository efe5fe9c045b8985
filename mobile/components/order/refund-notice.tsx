import type { Order } from '@second-steep/domain/contracts/order'

import { AppText } from '@/components/ui/app-text'
import { Notice } from '@/components/ui/notice'
import { describeReversal } from '@/lib/describe-refund'

/** Renders nothing unless `order` was cancelled or refunded. */
export function RefundNotice({ order }: { order: Order }) {
  const reversal = describeReversal(order)
  if (!reversal) return null
  return (
    <Notice
      title={reversal.title}
      variant={order.refund?.status === 'failed' ? 'danger' : 'info'}
    >
      {reversal.sentences.map((sentence) => (
        <AppText key={sentence} size="secondary">
          {sentence}
        </AppText>
      ))}
    </Notice>
  )
}
