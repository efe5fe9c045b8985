import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { formatCents } from '@second-steep/domain/money'

import { type Column, Table } from '../../components/table'
import { formatLineNames, formatMode } from '../../lib/labels'
import { CafeTime } from '../../shell/cafe-time'
import { OrderStatusBadge } from './order-status-badge'

const COLUMNS: Column<StaffOrder>[] = [
  {
    header: 'Order',
    className: 'w-16',
    // The click bubbles to the row, which opens the order.
    renderCell: ({ number }) => (
      <button
        type="button"
        aria-label={`Open order ${number}`}
        className="h-11 min-w-11 rounded-input bg-fill px-2 text-base font-bold"
      >
        {number}
      </button>
    ),
  },
  {
    header: 'Member',
    className: 'w-2/5 max-w-0',
    renderCell: (order) => (
      <>
        <p className="truncate text-[15px] font-semibold">{order.memberName}</p>
        <p className="truncate text-muted">{formatLineNames(order)}</p>
      </>
    ),
  },
  {
    header: 'Placed',
    className: 'w-1/3 max-w-0',
    renderCell: (order) => (
      <>
        <CafeTime timestamp={order.createdAt} />
        <p className="truncate text-muted">
          {order.locationName} · {formatMode(order)}
        </p>
      </>
    ),
  },
  {
    header: 'Status',
    renderCell: (order) => <OrderStatusBadge order={order} />,
  },
  {
    header: 'Total',
    align: 'right',
    renderCell: ({ totalCents }) => (
      <span className="text-[15px] font-semibold">
        {formatCents(totalCents)}
      </span>
    ),
  },
]

interface OrderTableProps {
  orders: StaffOrder[]
  onOpenOrder: (order: StaffOrder) => void
}

export function OrderTable({ orders, onOpenOrder }: OrderTableProps) {
  return (
    <Table
      label="Orders"
      columns={COLUMNS}
      rows={orders}
      getRowKey={({ id }) => id}
      onRowClick={onOpenOrder}
    />
  )
}
