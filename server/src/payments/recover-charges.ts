import type { ServerContext } from '../context'
import type { PendingCharge } from '../database/tables/payments'
import { expireOrder } from '../orders/expire-orders'
import { addMilliseconds, MINUTE_MS } from '../time'
import {
  attemptCharge,
  getProcessorKey,
  scheduleChargeRetry,
} from './attempt-charge'
import { runDueAttempts, getLeaseExpiry, isAttemptDue } from './retry-schedule'
import { settleCharge } from './settle-charge'

// A timed-out charge can still land, so an early `notFound` is not definite.
const LATE_CHARGE_WINDOW_MS = 15 * MINUTE_MS

/** Returns undefined when the charge is settled or another process holds it. */
function claimCharge(context: ServerContext, orderId: string) {
  return context.database
    .updateTable('pendingCharges')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      nextAttemptAt: getLeaseExpiry(context),
    }))
    .where('orderId', '=', orderId)
    .where(isAttemptDue(context))
    .returningAll()
    .executeTakeFirst()
}

async function lookUpCharge(
  context: ServerContext,
  { orderId, attemptCount }: PendingCharge,
  cancelledAt: Date,
) {
  const canStillLand =
    context.clock.now() < addMilliseconds(cancelledAt, LATE_CHARGE_WINDOW_MS)
  const outcome = await context.payments.findCharge(
    getProcessorKey(orderId, 'charge'),
  )
  const isDefinite =
    outcome.status === 'approved' ||
    outcome.status === 'declined' ||
    (outcome.status === 'notFound' && !canStillLand)
  if (isDefinite) await settleCharge(context, orderId, outcome)
  else await scheduleChargeRetry(context, orderId, attemptCount)
}

async function recoverCharge(context: ServerContext, orderId: string) {
  const charge = await claimCharge(context, orderId)
  if (!charge) return

  // An order past its deadline is cancelled first, and never charged again.
  await expireOrder(context, orderId)
  const order = await context.database
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow()
  if (order.cancelledAt) await lookUpCharge(context, charge, order.cancelledAt)
  else await attemptCharge(context, order, charge)
}

/** Resumes each charge whose last attempt timed out or was interrupted. */
export async function recoverCharges(context: ServerContext): Promise<void> {
  const dueCharges = await context.database
    .selectFrom('pendingCharges')
    .select('orderId')
    .where(isAttemptDue(context))
    .execute()
  await runDueAttempts(context, dueCharges, recoverCharge)
}
