import type { SavedCard } from '@second-steep/domain/contracts/saved-card'

import type { ServerContext } from '../context'
import type { Transaction } from '../database/database'
import { enqueueJob } from '../database/enqueue-job'
import { isCardExpired } from './card-expiry'

export async function listSavedCards(
  context: ServerContext,
  userId: string,
): Promise<SavedCard[]> {
  const cards = await context.database
    .selectFrom('savedCards')
    .select(['id', 'userId', 'brand', 'last4', 'expMonth', 'expYear'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute()
  return cards.map((card) => ({
    ...card,
    isExpired: isCardExpired(card, context),
  }))
}

/** Queues each matching card's removal at the processor, and returns their count. */
export async function deleteSavedCards(
  transaction: Transaction,
  filter: { userId: string } & Partial<Omit<SavedCard, 'isExpired'>>,
): Promise<number> {
  const cards = await transaction
    .deleteFrom('savedCards')
    .where((eb) => eb.and(filter))
    .returning('processorToken')
    .execute()
  for (const card of cards) await enqueueJob(transaction, 'removeCard', card)
  return cards.length
}
