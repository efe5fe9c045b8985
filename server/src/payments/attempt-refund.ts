import type { NotNull } from 'kysely'

import type { ServerContext } from '../context'
import { publishOrderEvent } from '../orders/change-status'
import { withLockedOrder } from '../orders/order-actions'
import type { RefundOutcome } from '../services/payment-provider'
import {
  runDueAttempts,
  getLeaseExpiry,
  getRetryTime,
  isAttemptDue,
} from './retry-schedule'

/** Returns undefined when the refund is not due or another process holds it. */
function claimRefund(context: ServerContext, orderId: string) {
  return context.database
    .updateTable('refunds')
    .from('orders')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      nextAttemptAt: getLeaseExpiry(context),
    }))
    .whereRef('orders.id', '=', 'refunds.orderId')
    .where('orderId', '=', orderId)
    .where(isAttemptDue(context))
    .returning([
      'orderId',
      'paymentRef',
      'amountCents',
      'refunds.idempotencyKey',
      'attemptCount',
    ])
    .$narrowType<{ paymentRef: NotNull }>()
    .executeTakeFirst()
}

function getOutcomeColumns(outcome: RefundOutcome, now: Date, retryAt: Date) {
  if (outcome.status === 'done') {
    return { status: outcome.status, nextAttemptAt: null, settledAt: now }
  }
  if (outcome.status === 'failed') {
    return {
      status: outcome.status,
      nextAttemptAt: null,
      failureMessage: outcome.message,
    }
  }
  return { nextAttemptAt: retryAt }
}

export async function attemptRefund(
  context: ServerContext,
  orderId: string,
): Promise<void> {
  const refund = await claimRefund(context, orderId)
  if (!refund) return

  const { attemptCount, ...request } = refund
  const outcome = await context.payments.refund(request)
  await withLockedOrder(
    context,
    orderId,
    async ({ transaction, order, now }) => {
      const columns = getOutcomeColumns(
        outcome,
        now,
        getRetryTime(context, attemptCount),
      )
      await transaction
        .updateTable('refunds')
        .set(columns)
        .where('orderId', '=', orderId)
        .where('idempotencyKey', '=', request.idempotencyKey)
        .where('status', '=', 'pending')
        .execute()
      if (columns.status) await publishOrderEvent(transaction, order)
    },
  )
}

export async function retryRefunds(context: ServerContext): Promise<void> {
  const dueRefunds = await context.database
    .selectFrom('refunds')
    .select('orderId')
    .where('status', '=', 'pending')
    .where(isAttemptDue(context))
    .execute()
  await runDueAttempts(context, dueRefunds, attemptRefund)
}
