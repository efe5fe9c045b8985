import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { formatCents } from '@second-steep/domain/money'

import { useQuickOrderAction } from '../../api/orders'
import { Button } from '../../components/button'
import { Notice } from '../../components/notice'
import { useShell } from '../../shell/shell-context'

export function RefundNotice({ order }: { order: StaffOrder }) {
  const { isOwner } = useShell()
  const { submitAction, isPending } = useQuickOrderAction(order.id)
  if (!order.refund) return null

  const { status, reason, amountCents } = order.refund
  const amount = formatCents(amountCents)
  if (status === 'done')
    return (
      <Notice tone="success" title={`${amount} refunded`}>
        {reason}
      </Notice>
    )
  if (status === 'pending')
    return (
      <Notice title={`A refund of ${amount} is on its way`}>{reason}</Notice>
    )

  const retryRefund = () => submitAction({ type: 'refund', reason })
  return (
    <Notice
      tone="danger"
      title={`The refund of ${amount} failed`}
      action={
        isOwner && (
          <Button variant="surface" isLoading={isPending} onClick={retryRefund}>
            Retry refund
          </Button>
        )
      }
    >
      {order.refundFailure}
    </Notice>
  )
}
