import type {
  LedgerKind,
  LedgerReason,
} from '@second-steep/domain/ledger-reasons'
import type { Generated } from 'kysely'

export interface LedgerTables {
  ledgerEntries: {
    id: Generated<string>
    userId: string
    delta: number
    kind: LedgerKind
    reason: LedgerReason
    note: string | null
    orderId: string | null
    giftId: string | null
    locationId: string | null
    createdAt: Date
  }
}
