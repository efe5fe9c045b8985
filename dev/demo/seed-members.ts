import { createUser } from '../../server/src/accounts/users'
import type { Transaction } from '../../server/src/database/database'
import { postLedgerEntries } from '../../server/src/ledger/post-entries'
import type { PaymentProvider } from '../../server/src/services/payment-provider'
import { createCardToken } from '../server/card-token'
import { DEMO_MEMBERS, type DemoMember } from './members'
import { SAM_CARD, SAM_GIFT } from './sam-orders'

export type SeededMember = DemoMember & { id: string }

export async function seedMembers(
  transaction: Transaction,
  createdAt: Date,
): Promise<SeededMember[]> {
  const members: SeededMember[] = []
  for (const member of DEMO_MEMBERS) {
    const { name, phone } = member
    const { id } = await createUser(transaction, {
      name,
      phone,
      now: createdAt,
    })
    members.push({ ...member, id })
  }
  return members
}

export async function seedSavedCard(
  transaction: Transaction,
  payments: PaymentProvider,
  userId: string,
  createdAt: Date,
): Promise<void> {
  const expYear = createdAt.getUTCFullYear() + 5
  const token = createCardToken('approve', { ...SAM_CARD, expYear })
  const outcome = await payments.saveCard(token, userId)
  if (outcome.status !== 'saved') {
    throw new Error(`saveCard returned the status "${outcome.status}"`)
  }
  await transaction
    .insertInto('savedCards')
    .values({ ...outcome.card, userId, createdAt })
    .execute()
}

export async function seedGift(
  transaction: Transaction,
  sender: SeededMember,
  recipient: SeededMember,
  createdAt: Date,
): Promise<void> {
  const { amount, message } = SAM_GIFT
  const { id: giftId } = await transaction
    .insertInto('gifts')
    .values({
      fromUserId: sender.id,
      toUserId: recipient.id,
      toPhone: recipient.phone,
      amount,
      message,
      status: 'sent',
      idempotencyKey: 'demo-gift',
      createdAt,
      seenAt: createdAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow()
  await postLedgerEntries(
    transaction,
    [
      { giftId, userId: sender.id, delta: -amount, reason: 'giftSent' },
      { giftId, userId: recipient.id, delta: amount, reason: 'giftReceived' },
    ],
    createdAt,
  )
}
