import type { Order } from '@second-steep/domain/contracts/order'
import {
  getRemainingMinutes,
  getWaitedMinutes,
  isTicketLate,
} from '@second-steep/domain/ticket-timing'
import { IoAlertCircle, IoTimeOutline } from 'react-icons/io5'

import { Badge } from '../../components/badge'
import { useServerTimeMs } from '../../lib/server-clock'

export function WaitingTime({ order }: { order: Order }) {
  const nowMs = useServerTimeMs()
  const waitedMinutes = getWaitedMinutes(order, nowMs)

  if (isTicketLate(order, nowMs)) {
    return (
      <span data-late className="flex">
        <Badge tone="critical" icon={IoAlertCircle}>
          Late · {waitedMinutes} min
        </Badge>
      </span>
    )
  }
  return (
    <span className="flex items-center gap-1 text-sm font-medium text-muted">
      <IoTimeOutline role="img" aria-label="Waited" size={16} />
      {waitedMinutes === 0 ? 'Just now' : `${waitedMinutes} min`}
    </span>
  )
}

export function RemainingTime({ order }: { order: Order }) {
  const remainingMinutes = getRemainingMinutes(order, useServerTimeMs())
  if (remainingMinutes > 0) return `${remainingMinutes} min left`
  return remainingMinutes < 0 ? `${-remainingMinutes} min over` : 'Due now'
}
