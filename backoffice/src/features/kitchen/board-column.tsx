import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { cx } from 'class-variance-authority'
import type { IconType } from 'react-icons'
import { useDebounce } from 'use-debounce'

import { CancelledTicket } from './cancelled-ticket'
import { Ticket } from './ticket'
import type { TicketDialog } from './ticket-actions'

// A ticket that has just moved ignores taps for this long, so the second tap
// of a double tap cannot mark the next order ready.
const TAP_GUARD_MS = 500

interface BoardColumnProps {
  title: string
  icon: IconType
  emptyText: string
  className?: string
  orders: StaffOrder[]
  onOpenDialog: (dialog: TicketDialog) => void
}

export function BoardColumn({
  title,
  icon: Icon,
  emptyText,
  className,
  orders,
  onOpenDialog,
}: BoardColumnProps) {
  const [settledLayout] = useDebounce(
    orders.map(({ id }) => id).join(),
    TAP_GUARD_MS,
  )
  const settledIds = settledLayout.split(',')

  return (
    <section
      aria-label={title}
      className={cx('flex min-h-0 flex-col', className)}
    >
      <h2 className="flex items-center gap-2 px-1 pb-3 text-lg font-semibold">
        {title}
        <span className="min-w-7 rounded-full bg-card px-2 text-center text-sm leading-7 text-muted">
          {orders.filter(({ status }) => status !== 'cancelled').length}
        </span>
      </h2>
      {orders.length === 0 ? (
        <p className="flex flex-1 flex-col items-center justify-center gap-3 text-balance rounded-card border-2 border-dashed border-line p-8 text-center text-sm text-muted">
          <Icon aria-hidden size={32} />
          {emptyText}
        </p>
      ) : (
        <ul className="relative flex flex-col gap-3 overflow-y-auto rounded-card [scrollbar-width:thin]">
          {orders.map((order, index) => (
            <li
              key={order.id}
              className={cx(
                settledIds[index] !== order.id && 'pointer-events-none',
              )}
            >
              {order.status === 'cancelled' ? (
                <CancelledTicket order={order} />
              ) : (
                <Ticket order={order} onOpenDialog={onOpenDialog} />
              )}
            </li>
          ))}
        </ul>
      )}
    </section>
  )
}
