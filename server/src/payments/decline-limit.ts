import { type Expression, sql } from 'kysely'

import { assertWithinLimits } from '../http/rate-limit'
import type { Settings } from '../settings'
import { DAY_MS } from '../time'

/**
 * An SQL expression for the times of the member's declined and pending
 * payments of the last day. Pending ones count, so parallel requests are limited.
 */
export function selectUnapprovedPaymentTimes(
  userId: Expression<string>,
  now: Expression<Date>,
) {
  return sql<Date[]>`array(
    select created_at from orders
    where user_id = ${userId}
      and status in ('pendingPayment', 'cancelled')
      and created_at > ${now}::timestamptz - ${DAY_MS} * interval '1 ms'
      and payment_status in ('pending', 'declined')
  )`
}

/**
 * Stops one account from testing card numbers. `paymentTimes` must be read
 * after the member's row is locked.
 */
export function assertUnderDeclineLimit(
  paymentTimes: Date[],
  settings: Settings,
  now: Date,
): void {
  assertWithinLimits(
    [
      {
        events: paymentTimes.map((createdAt) => ({ createdAt })),
        maxCount: settings.DECLINES_PER_MEMBER_PER_DAY,
        windowMs: DAY_MS,
        code: 'tooManyDeclines',
        reason:
          "Too many of your payments haven't gone through. You can still pay at the counter.",
      },
    ],
    now,
  )
}
