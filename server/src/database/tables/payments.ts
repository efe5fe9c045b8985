import type { OrderRefund } from '@second-steep/domain/contracts/order'
import type { ColumnType, Generated, Selectable } from 'kysely'

import type { ProcessorCard } from '../../services/payment-provider'

interface PendingChargesTable {
  orderId: string
  token: string
  shouldSaveCard: boolean
  /** Set once the processor has exchanged `token` for a reusable one. */
  savedCard: ColumnType<ProcessorCard | null, never, string | null>
  attemptCount: Generated<number>
  nextAttemptAt: Date
}
export type PendingCharge = Selectable<PendingChargesTable>

interface RefundsTable {
  orderId: string
  status: OrderRefund['status']
  amountCents: number
  reason: string
  idempotencyKey: Generated<string>
  attemptCount: Generated<number>
  nextAttemptAt: Date | null
  failureMessage: string | null
  requestedAt: Date
  settledAt: Date | null
}

interface SavedCardsTable extends ProcessorCard {
  id: Generated<string>
  userId: string
  createdAt: Date
}

export interface PaymentTables {
  pendingCharges: PendingChargesTable
  refunds: RefundsTable
  savedCards: SavedCardsTable
}
