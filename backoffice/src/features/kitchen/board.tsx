import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { useState } from 'react'
import {
  IoBagCheckOutline,
  IoNotificationsOutline,
  IoTimerOutline,
} from 'react-icons/io5'

import { Skeleton } from '../../components/skeleton'
import { ReasonDialog } from '../orders/reason-dialog'
import { BoardColumn } from './board-column'
import { dismissOrder, useDismissedOrders } from './dismissed-orders.store'
import { PrepTimeDialog } from './prep-time-dialog'
import type { TicketDialog } from './ticket-actions'

const COLUMNS = [
  {
    title: 'New',
    icon: IoNotificationsOutline,
    emptyText: 'New orders arrive here with a chime.',
  },
  {
    title: 'Preparing',
    icon: IoTimerOutline,
    emptyText: 'Set a prep time to start an order.',
    // A portrait tablet fits two columns, so Ready wraps to below New.
    className: 'sm:max-lg:row-span-2',
  },
  {
    title: 'Ready',
    icon: IoBagCheckOutline,
    emptyText: 'Nothing is waiting to be handed over.',
  },
]

/** A cancelled order stays in the column that it had reached. */
function getPlacement(order: StaffOrder) {
  const { createdAt, paidAt, acceptedAt, markedReadyAt } = order
  if (markedReadyAt) return { order, column: 'Ready', enteredAt: markedReadyAt }
  if (acceptedAt) return { order, column: 'Preparing', enteredAt: acceptedAt }
  return { order, column: 'New', enteredAt: paidAt ?? createdAt }
}

export function Board({ orders }: { orders: StaffOrder[] }) {
  // Held here, so a dialog stays open when its ticket changes column.
  const [dialog, setDialog] = useState<TicketDialog | null>(null)
  const closeDialog = () => setDialog(null)
  const dismissedIds = useDismissedOrders((state) => state.orderIds)
  const placements = orders
    .filter(({ id }) => !dismissedIds.includes(id))
    .map(getPlacement)
    .sort((a, b) => a.enteredAt.localeCompare(b.enteredAt))

  return (
    <div className="grid flex-1 grid-cols-1 gap-3 sm:min-h-0 sm:grid-cols-2 sm:grid-rows-[3fr_2fr] lg:grid-cols-3 lg:grid-rows-1 xl:gap-4">
      {COLUMNS.map((columnProps) => (
        <BoardColumn
          key={columnProps.title}
          {...columnProps}
          orders={placements
            .filter(({ column }) => column === columnProps.title)
            .map(({ order }) => order)}
          onOpenDialog={setDialog}
        />
      ))}
      {dialog?.type === 'cancel' && (
        <ReasonDialog
          type="cancel"
          order={dialog.order}
          onSuccess={() => dismissOrder(dialog.order.id)}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'prepTime' && (
        <PrepTimeDialog order={dialog.order} onClose={closeDialog} />
      )}
    </div>
  )
}

export function BoardSkeleton() {
  return (
    <div className="grid gap-3 sm:grid-cols-2 lg:grid-cols-3 xl:gap-4">
      {COLUMNS.map(({ title }) => (
        <div key={title} className="flex flex-col gap-3">
          <p className="px-1 text-lg font-semibold">{title}</p>
          <Skeleton className="h-64" />
          <Skeleton className="h-48" />
        </div>
      ))}
    </div>
  )
}
