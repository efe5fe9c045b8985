import type { Page } from '@second-steep/domain/contracts/common'
import type {
  LedgerEntry,
  LedgerQuery,
} from '@second-steep/domain/contracts/ledger'
import type { CountryCode } from '@second-steep/domain/phone'
import type { InferResult } from 'kysely'

import type { ServerContext } from '../context'
import type { Database } from '../database/database'
import { selectPage } from '../database/paging'
import { formatGiftCounterparty } from '../gifts/gift-counterparty'

/** Omits the debit and return of a declined order, which sum to 0. */
function selectEntries(database: Database, userId: string) {
  return database
    .selectFrom('ledgerEntries')
    .leftJoin('orders', 'orders.id', 'ledgerEntries.orderId')
    .leftJoin('locations', 'locations.id', 'ledgerEntries.locationId')
    .leftJoin('gifts', 'gifts.id', 'ledgerEntries.giftId')
    .leftJoin('users as sender', 'sender.id', 'gifts.fromUserId')
    .selectAll('ledgerEntries')
    .select((eb) => [
      eb.fn
        .coalesce('orders.locationName', 'locations.name')
        .as('locationName'),
      'orders.number as orderNumber',
      'orders.lines',
      'gifts.message as giftMessage',
      'gifts.toPhone',
      'sender.name as senderName',
      'sender.phone as senderPhone',
    ])
    .where('ledgerEntries.userId', '=', userId)
    .where('orders.paymentStatus', 'is distinct from', 'declined')
}
type EntryRow = InferResult<ReturnType<typeof selectEntries>>[number]

function listRewardItemNames({ reason, lines }: EntryRow): string[] {
  if (reason !== 'rewardRedeemed' && reason !== 'rewardReturned') return []
  return (lines ?? [])
    .filter(({ isReward }) => isReward)
    .map(({ name }) => name)
}

function toLedgerEntry(row: EntryRow, country: CountryCode): LedgerEntry {
  const giftDirection = row.reason === 'giftReceived' ? 'received' : 'sent'
  return {
    id: row.id,
    userId: row.userId,
    delta: row.delta,
    kind: row.kind,
    reason: row.reason,
    note: row.note ?? row.giftMessage,
    orderId: row.orderId,
    orderNumber: row.orderNumber,
    locationName: row.locationName,
    rewardItemNames: listRewardItemNames(row),
    counterparty: formatGiftCounterparty(row, giftDirection, country),
    createdAt: row.createdAt.toISOString(),
  }
}

export async function listLedgerEntries(
  { database, settings }: ServerContext,
  userId: string,
  { direction, cursor }: LedgerQuery,
): Promise<Page<LedgerEntry>> {
  let query = selectEntries(database, userId)
  if (direction)
    query = query.where('delta', direction === 'earned' ? '>' : '<', 0)
  const page = await selectPage(query, 'ledgerEntries', cursor)
  return {
    ...page,
    items: page.items.map((row) => toLedgerEntry(row, settings.CAFE_COUNTRY)),
  }
}
