import type { Order } from '@second-steep/domain/contracts/order'

import { Badge } from '../../components/badge'

const STATUS_BADGES = {
  pendingPayment: { tone: 'neutral', label: 'Checking payment' },
  paid: { tone: 'accent', label: 'New' },
  preparing: { tone: 'accent', label: 'Preparing' },
  ready: { tone: 'success', label: 'Ready' },
  completed: { tone: 'success', label: 'Completed' },
  cancelled: { tone: 'neutral', label: 'Cancelled' },
} as const

const REFUND_BADGES = {
  pending: { tone: 'danger', label: 'Refund pending' },
  done: { tone: 'neutral', label: 'Refunded' },
  failed: { tone: 'critical', label: 'Refund failed' },
} as const

function selectBadge({ status, refund }: Order) {
  const isSettledCancellation =
    status === 'cancelled' && refund?.status === 'done'
  return refund && !isSettledCancellation
    ? REFUND_BADGES[refund.status]
    : STATUS_BADGES[status]
}

export function OrderStatusBadge({ order }: { order: Order }) {
  const { tone, label } = selectBadge(order)
  return <Badge tone={tone}>{label}</Badge>
}
