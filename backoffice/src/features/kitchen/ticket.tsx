import type { OrderLine } from '@second-steep/domain/contracts/order'
import { canTransition } from '@second-steep/domain/order-status'
import { cx } from 'class-variance-authority'
import {
  IoArrowDownCircle,
  IoBagHandle,
  IoChatbubbleEllipses,
  IoClose,
  IoRestaurant,
} from 'react-icons/io5'

import { Badge } from '../../components/badge'
import { IconButton } from '../../components/button'
import { formatMode, formatOptions } from '../../lib/labels'
import { TicketActions, type TicketProps } from './ticket-actions'
import { LateMarker, WaitingTime } from './ticket-timers'

const MODE_ICONS = {
  pickup: IoBagHandle,
  dineIn: IoRestaurant,
  downstairs: IoArrowDownCircle,
}

export function Ticket({ order, onOpenDialog }: TicketProps) {
  const ModeIcon = MODE_ICONS[order.mode]
  return (
    <article
      aria-label={`Order ${order.number}`}
      data-status={order.status}
      className="animate-fade-in rounded-card bg-card p-4 ring-2 ring-inset ring-transparent has-[[data-late]]:!ring-danger data-[status=paid]:ring-accent"
    >
      <div className="-mt-1 flex min-h-11 items-center gap-3">
        <h3 className="text-3xl font-bold">{order.number}</h3>
        <p className="line-clamp-2 min-w-0 flex-1 break-words text-[17px] font-semibold leading-tight">
          {order.memberName}
        </p>
        <LateMarker order={order} />
        {order.refund && <Badge tone="danger">Refunded</Badge>}
        {canTransition(order.status, 'cancelled') && (
          <IconButton
            icon={IoClose}
            label="Cancel order"
            className="-mr-2"
            onClick={() => onOpenDialog({ type: 'cancel', order })}
          />
        )}
      </div>
      <div className="flex min-h-7 flex-wrap items-center justify-between gap-x-2">
        <p className="flex items-center gap-1.5 font-semibold text-accent-ink">
          <ModeIcon aria-hidden size={17} />
          {formatMode(order)}
        </p>
        <WaitingTime order={order} />
      </div>
      <ul className="my-3 flex flex-col gap-3 border-y border-line py-3">
        {order.lines.map((line) => (
          <TicketLine key={line.id} line={line} />
        ))}
      </ul>
      <TicketActions order={order} onOpenDialog={onOpenDialog} />
    </article>
  )
}

function TicketLine({ line }: { line: OrderLine }) {
  return (
    <li className="flex gap-2.5">
      <span
        className={cx(
          'grid h-7 min-w-7 shrink-0 place-items-center rounded-lg px-1 font-bold',
          line.qty > 1 ? 'bg-ink text-card' : 'bg-fill',
        )}
      >
        {line.qty}
      </span>
      <div className="min-w-0 flex-1 break-words">
        <div className="flex flex-wrap items-center justify-between gap-x-2">
          <p className="min-w-0 py-0.5 text-lg font-semibold leading-6">
            {line.name}
          </p>
          {line.isReward && <Badge tone="success">Reward</Badge>}
        </div>
        <p className="text-base">{formatOptions(line)}</p>
        {line.request && (
          <p className="mt-1.5 flex gap-2 rounded-input border border-accent bg-accent-tint px-2.5 py-2 text-base font-semibold leading-snug">
            <IoChatbubbleEllipses
              role="img"
              aria-label="Special request"
              size={18}
              className="mt-0.5 shrink-0 text-accent-ink"
            />
            <span className="min-w-0">{line.request}</span>
          </p>
        )}
      </div>
    </li>
  )
}
