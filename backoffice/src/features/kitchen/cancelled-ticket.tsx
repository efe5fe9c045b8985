import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { IoCloseCircle } from 'react-icons/io5'

import { Badge } from '../../components/badge'
import { Button } from '../../components/button'
import { formatLineNames } from '../../lib/labels'
import { dismissOrder } from './dismissed-orders.store'

export function CancelledTicket({ order }: { order: StaffOrder }) {
  return (
    <article
      aria-label={`Order ${order.number}`}
      className="flex flex-col gap-3 rounded-card bg-danger-tint p-4"
    >
      <div className="flex items-center gap-3">
        <h3 className="text-3xl font-bold text-danger">{order.number}</h3>
        <p className="min-w-0 flex-1 truncate text-[17px] font-semibold">
          {order.memberName}
        </p>
        <Badge tone="critical" icon={IoCloseCircle}>
          Cancelled
        </Badge>
      </div>
      <p className="break-words text-base font-medium line-through">
        {formatLineNames(order)}
      </p>
      <div className="flex items-center gap-3">
        <p role="alert" className="min-w-0 flex-1 break-words text-sm">
          <strong className="block">Don't make this order</strong>
          {order.cancelReason}
        </p>
        <Button variant="surface" onClick={() => dismissOrder(order.id)}>
          Dismiss
        </Button>
      </div>
    </article>
  )
}
