import type {
  OrderLine,
  OrderPayment,
} from '@second-steep/domain/contracts/order'
import type { Mode } from '@second-steep/domain/fulfilment'
import type { OrderStatus } from '@second-steep/domain/order-status'
import type { Generated, JSONColumnType, Selectable } from 'kysely'

export interface OrdersTable {
  id: Generated<string>
  number: number
  userId: string | null
  idempotencyKey: string
  requestHash: string
  locationId: string
  locationName: string
  locationAddress: string
  mode: Mode
  tableNumber: number | null
  lines: JSONColumnType<OrderLine[]>
  /** The folded item names, one per line. */
  searchText: string
  taxRate: string
  subtotalCents: number
  taxCents: number
  tipCents: number
  totalCents: number
  coinsEarned: number
  coinsSpent: number
  status: OrderStatus
  /** When the sweep moves the order out of its present status. */
  statusExpiresAt: Date | null
  prepMinutes: number | null
  readyAt: Date | null
  cancelReason: string | null
  paymentStatus:
    'notRequired' | 'pending' | 'approved' | 'declined' | 'notCharged'
  paymentMethod: OrderPayment['method'] | null
  paymentRef: string | null
  cardBrand: string | null
  cardLast4: string | null
  createdAt: Date
  /** Null unless the order reached the kitchen. */
  paidAt: Date | null
  acceptedAt: Date | null
  markedReadyAt: Date | null
  completedAt: Date | null
  cancelledAt: Date | null
}
export type OrderRow = Selectable<OrdersTable>

/** For a prepared query, which cannot use `selectAll`. */
export const ORDER_COLUMNS = [
  'orders.id',
  'orders.number',
  'orders.userId',
  'orders.idempotencyKey',
  'orders.requestHash',
  'orders.locationId',
  'orders.locationName',
  'orders.locationAddress',
  'orders.mode',
  'orders.tableNumber',
  'orders.lines',
  'orders.searchText',
  'orders.taxRate',
  'orders.subtotalCents',
  'orders.taxCents',
  'orders.tipCents',
  'orders.totalCents',
  'orders.coinsEarned',
  'orders.coinsSpent',
  'orders.status',
  'orders.statusExpiresAt',
  'orders.prepMinutes',
  'orders.readyAt',
  'orders.cancelReason',
  'orders.paymentStatus',
  'orders.paymentMethod',
  'orders.paymentRef',
  'orders.cardBrand',
  'orders.cardLast4',
  'orders.createdAt',
  'orders.paidAt',
  'orders.acceptedAt',
  'orders.markedReadyAt',
  'orders.completedAt',
  'orders.cancelledAt',
] as const

export interface OrderTables {
  orders: OrdersTable
  orderCounters: { locationId: string; localDate: string; lastNumber: number }
}
