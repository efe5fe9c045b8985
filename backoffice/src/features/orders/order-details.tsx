import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { formatInteger } from '@second-steep/domain/money'
import { isFulfilledStatus } from '@second-steep/domain/order-status'

import { DetailRow } from '../../components/detail-row'
import { CafeTime } from '../../shell/cafe-time'
import { OrderStatusBadge } from './order-status-badge'

const EVENTS = [
  { label: 'Placed', field: 'createdAt' },
  { label: 'Accepted', field: 'acceptedAt' },
  { label: 'Ready', field: 'markedReadyAt' },
  { label: 'Completed', field: 'completedAt' },
  { label: 'Cancelled', field: 'cancelledAt' },
] as const

function describePayment({ payment }: StaffOrder): string {
  if (!payment) return 'Nothing to pay'
  const method =
    payment.method === 'wallet' ? 'Wallet pay' : (payment.brand ?? 'Card')
  return payment.last4 ? `${method} •••• ${payment.last4}` : method
}

function getEarnedCoinsLabel({ status, refund }: StaffOrder): string {
  if (refund) return 'Coins reversed'
  return isFulfilledStatus(status) ? 'Coins earned' : 'Coins when ready'
}

export function OrderDetails({ order }: { order: StaffOrder }) {
  const isReversed = order.status === 'cancelled' || order.refund !== null
  return (
    <div className="divide-y divide-line rounded-card bg-page px-4 *:py-3">
      <div className="flex items-center justify-between gap-3">
        <div className="min-w-0">
          <p className="break-words font-semibold">{order.memberName}</p>
          <p className="text-sm text-muted">{order.memberPhone}</p>
        </div>
        <OrderStatusBadge order={order} />
      </div>
      <dl>
        {EVENTS.map(({ label, field }) => {
          const timestamp = order[field]
          return (
            timestamp && (
              <DetailRow key={field} label={label}>
                <CafeTime timestamp={timestamp} />
              </DetailRow>
            )
          )
        })}
        {order.cancelReason && !order.refund && (
          <DetailRow label="Reason">{order.cancelReason}</DetailRow>
        )}
      </dl>
      <dl>
        <DetailRow label="Payment">{describePayment(order)}</DetailRow>
        {order.coinsEarned > 0 && (
          <DetailRow label={getEarnedCoinsLabel(order)}>
            {formatInteger(order.coinsEarned)}
          </DetailRow>
        )}
        {order.coinsSpent > 0 && (
          <DetailRow label={isReversed ? 'Coins returned' : 'Coins spent'}>
            {formatInteger(order.coinsSpent)}
          </DetailRow>
        )}
        {order.paymentRef && (
          <DetailRow label="Reference">
            <span className="select-all text-xs">{order.paymentRef}</span>
          </DetailRow>
        )}
      </dl>
    </div>
  )
}
