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
  'id',
  'number',
  'userId',
  'idempotencyKey',
  'requestHash',
  'locationId',
  'locationName',
  'locationAddress',
  'mode',
  'tableNumber',
  'lines',
  'searchText',
  'taxRate',
  'subtotalCents',
  'taxCents',
  'tipCents',
  'totalCents',
  'coinsEarned',
  'coinsSpent',
  'status',
  'statusExpiresAt',
  'prepMinutes',
  'readyAt',
  'cancelReason',
  'paymentStatus',
  'paymentMethod',
  'paymentRef',
  'cardBrand',
  'cardLast4',
  'createdAt',
  'paidAt',
  'acceptedAt',
  'markedReadyAt',
  'completedAt',
  'cancelledAt',
] as const

export interface OrderTables {
  orders: OrdersTable
  orderCounters: { locationId: string; localDate: string; lastNumber: number }
}
