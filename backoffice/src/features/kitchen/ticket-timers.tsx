import type { Order } from '@second-steep/domain/contracts/order'
import {
  getRemainingMinutes,
  getWaitedMinutes,
  isTicketLate,
} from '@second-steep/domain/ticket-timing'
import { IoTimeOutline } from 'react-icons/io5'

import { Badge } from '../../components/badge'
import { useServerTimeMs } from '../../lib/server-clock'

export function LateMarker({ order }: { order: Order }) {
  const nowMs = useServerTimeMs()
  if (!isTicketLate(order, nowMs)) return null
  return (
    <span data-late className="-mr-3 flex">
      <Badge tone="critical">Late</Badge>
    </span>
  )
}

export function WaitingTime({ order }: { order: Order }) {
  const waitedMinutes = getWaitedMinutes(order, useServerTimeMs())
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
