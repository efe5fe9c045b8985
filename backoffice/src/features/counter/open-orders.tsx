import type { CounterMember } from '@second-steep/domain/contracts/staff/counter'
import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { useNavigate } from 'react-router'

import { useQuickOrderAction } from '../../api/orders'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { formatLineNames, formatMode } from '../../lib/labels'
import { useShell } from '../../shell/shell-context'
import { OrderStatusBadge } from '../orders/order-status-badge'

export function OpenOrders({ member }: { member: CounterMember }) {
  const navigate = useNavigate()
  return (
    <Card
      title="Open orders"
      actions={
        <Button
          variant="ghost"
          className="-my-2 -mr-3"
          onClick={() => navigate(`/orders?member=${member.id}`)}
        >
          All their orders
        </Button>
      }
    >
      {member.openOrders.length === 0 ? (
        <p className="text-sm text-muted">
          Nothing is being made for them right now.
        </p>
      ) : (
        <ul className="flex flex-col gap-2">
          {member.openOrders.map((order) => (
            <OpenOrderRow key={order.id} order={order} />
          ))}
        </ul>
      )}
    </Card>
  )
}

function OpenOrderRow({ order }: { order: StaffOrder }) {
  const { submitAction, isPending } = useQuickOrderAction(order.id)
  const isAtThisLocation = useShell().location?.id === order.locationId

  return (
    <li className="flex items-center gap-3 rounded-input bg-page p-3.5">
      <div className="min-w-0 flex-1 break-words">
        <p className="font-semibold">
          Order {order.number} ·{' '}
          {isAtThisLocation ? formatMode(order) : `At ${order.locationName}`}
        </p>
        <p className="text-sm text-muted">{formatLineNames(order)}</p>
      </div>
      {order.status === 'ready' && isAtThisLocation && !order.refund ? (
        <Button
          isLoading={isPending}
          onClick={() => submitAction({ type: 'complete' })}
        >
          Hand over
        </Button>
      ) : (
        <OrderStatusBadge order={order} />
      )}
    </li>
  )
}
