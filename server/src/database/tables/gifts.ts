import type { Gift } from '@second-steep/domain/contracts/gift'
import type { Generated, Selectable } from 'kysely'

export interface GiftTables {
  gifts: {
    id: Generated<string>
    fromUserId: string
    toUserId: string | null
    toPhone: string | null
    amount: number
    message: string | null
    status: Gift['status']
    idempotencyKey: string
    createdAt: Date
    claimedAt: Date | null
    expiresAt: Date | null
    /** When the recipient dismissed the greeting on Home. */
    seenAt: Date | null
  }
}

export type GiftRow = Selectable<GiftTables['gifts']>
