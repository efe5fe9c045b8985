import type { Gift } from '@second-steep/domain/contracts/gift'
import type { CountryCode } from '@second-steep/domain/phone'

import type { Database } from '../database/database'
import type { GiftRow } from '../database/tables/gifts'
import { formatGiftCounterparty, type GiftParties } from './gift-counterparty'

/** Selects the rows that `toGift` takes. */
export function selectGifts(database: Database) {
  return database
    .selectFrom('gifts')
    .innerJoin('users as sender', 'sender.id', 'gifts.fromUserId')
    .selectAll('gifts')
    .select(['sender.name as senderName', 'sender.phone as senderPhone'])
}

/** `viewerId` is the gift's sender or its recipient. */
export function toGift(
  row: GiftRow & GiftParties,
  viewerId: string,
  country: CountryCode,
): Gift {
  const direction = row.fromUserId === viewerId ? 'sent' : 'received'
  return {
    id: row.id,
    direction,
    counterparty: formatGiftCounterparty(row, direction, country),
    amount: row.amount,
    message: row.message,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    claimedAt: row.claimedAt?.toISOString() ?? null,
    expiresAt: row.expiresAt?.toISOString() ?? null,
  }
}
