import {
  findBalanceProblem,
  findRecipientProblem,
} from '@second-steep/domain/gifts'
import {
  GIFT_EXPIRY_DAYS,
  MAX_GIFTS_PER_DAY,
} from '@second-steep/domain/limits'

import { lockMember } from '../accounts/locks'
import { selectMembers } from '../accounts/users'
import type { ServerContext } from '../context'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import type { Transaction } from '../database/database'
import type { GiftRow } from '../database/tables/gifts'
import { RateLimitRefusal } from '../http/rate-limit'
import { Refusal } from '../http/refusal'
import { type LedgerPosting, postLedgerEntries } from '../ledger/post-entries'
import { addMilliseconds, DAY_MS, getDayStart, getLocalDate } from '../time'

const GIFT_LIFETIME_MS = GIFT_EXPIRY_DAYS * DAY_MS

interface GiftDraft {
  fromUserId: string
  /** In E.164 format. */
  toPhone: string
  amount: number
  message: string | null
  idempotencyKey: string
}

async function findReplayedGift(
  transaction: Transaction,
  draft: GiftDraft,
): Promise<GiftRow | undefined> {
  const gift = await transaction
    .selectFrom('gifts')
    .selectAll()
    .where('fromUserId', '=', draft.fromUserId)
    .where('idempotencyKey', '=', draft.idempotencyKey)
    .executeTakeFirst()
  if (!gift) return undefined

  // Deleting the recipient's account erases toPhone and message.
  const isSameText =
    gift.toPhone === null ||
    (gift.toPhone === draft.toPhone && gift.message === draft.message)
  if (!isSameText || gift.amount !== draft.amount) {
    throw new Refusal(
      'idempotencyKeyReused',
      'Your earlier gift already went through. Check your gifts before sending another.',
      { giftId: gift.id },
    )
  }
  return gift.status === 'sent'
    ? gift
    : { ...gift, status: 'held', claimedAt: null }
}

async function assertUnderDailyLimit(
  transaction: Transaction,
  senderId: string,
  now: Date,
  timeZone: string,
) {
  const today = getLocalDate(now, timeZone)
  const dayEnd = getDayStart(today.add({ days: 1 }), timeZone)
  const giftsToday = await transaction
    .selectFrom('gifts')
    .select('id')
    .where('fromUserId', '=', senderId)
    .where('createdAt', '>=', getDayStart(today, timeZone))
    .where('createdAt', '<', dayEnd)
    .execute()
  if (giftsToday.length >= MAX_GIFTS_PER_DAY) {
    throw new RateLimitRefusal(
      'giftLimitReached',
      `You can send ${MAX_GIFTS_PER_DAY} gifts a day.`,
      dayEnd.getTime() - now.getTime(),
    )
  }
}

/** Without `recipientId`, the coins leave the sender and the gift is held. */
async function recordGift(
  transaction: Transaction,
  draft: GiftDraft,
  recipientId: string | undefined,
  now: Date,
) {
  const gift = await transaction
    .insertInto('gifts')
    .values({
      ...draft,
      toUserId: recipientId,
      status: recipientId ? 'sent' : 'held',
      createdAt: now,
      expiresAt: recipientId ? null : addMilliseconds(now, GIFT_LIFETIME_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow()

  const { id: giftId, fromUserId, amount } = gift
  const postings: LedgerPosting[] = [
    { userId: fromUserId, delta: -amount, reason: 'giftSent', giftId },
  ]
  if (recipientId) {
    postings.push({
      userId: recipientId,
      delta: amount,
      reason: 'giftReceived',
      giftId,
    })
  }
  await postLedgerEntries(transaction, postings, now)
  return gift
}

/** A repeated `idempotencyKey` returns its gift as first sent: `sent` or `held`. */
export function sendGift(
  { database, settings, clock }: ServerContext,
  draft: GiftDraft,
): Promise<GiftRow> {
  return database.transaction().execute(async (transaction) => {
    // Keeps the recipient from signing up or being deleted until this commits.
    await acquireAdvisoryLock(transaction, 'phone', draft.toPhone)
    const recipient = await selectMembers(transaction)
      .where('phone', '=', draft.toPhone)
      .executeTakeFirst()
    const sender = await lockMember(
      transaction,
      draft.fromUserId,
      recipient?.id,
    )

    const replayedGift = await findReplayedGift(transaction, draft)
    if (replayedGift) return replayedGift

    const problem =
      findRecipientProblem(draft.toPhone, sender) ??
      findBalanceProblem(draft.amount, sender)
    if (problem) throw new Refusal(problem.code, problem.message)

    const now = clock.now()
    await assertUnderDailyLimit(
      transaction,
      sender.id,
      now,
      settings.CAFE_TIME_ZONE,
    )
    return recordGift(transaction, draft, recipient?.id, now)
  })
}
