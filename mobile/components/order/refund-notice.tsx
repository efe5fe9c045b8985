import type { Order } from '@second-steep/domain/contracts/order'

import { AppText } from '@/components/ui/app-text'
import { Notice } from '@/components/ui/notice'
import { describeReversal } from '@/lib/text/describe-refund'

interface Props {
  order: Order
  /** Under a heading that already says "Cancelled", the reason is the title. */
  isUnderHeading?: boolean
}

/** Renders nothing unless `order` was cancelled or refunded. */
export function RefundNotice({ order, isUnderHeading = false }: Props) {
  const reversal = describeReversal(order)
  if (!reversal) return null
  const [title = reversal.title, ...sentences] = isUnderHeading
    ? reversal.sentences
    : [reversal.title, ...reversal.sentences]
  return (
    <Notice
      title={title}
      variant={order.refund?.status === 'failed' ? 'danger' : 'info'}
    >
      {sentences.map((sentence) => (
        <AppText key={sentence} size="secondary">
          {sentence}
        </AppText>
      ))}
    </Notice>
  )
}
