import type { ServerContext } from '../context'
import type { OrderRow } from '../database/tables/orders'
import type { PendingCharge } from '../database/tables/payments'
import type {
  ChargeOutcome,
  SaveCardOutcome,
} from '../services/payment-provider'
import { getRetryTime } from './retry-schedule'
import { markOrderPaid, settleCharge } from './settle-charge'

type ChargeProgress = Pick<
  PendingCharge,
  'token' | 'shouldSaveCard' | 'savedCard' | 'attemptCount'
>

/** Derived from the order, so every attempt repeats the same processor key. */
export function getProcessorKey(
  orderId: string,
  operation: 'charge' | 'card',
): string {
  return `${orderId}-${operation}`
}

async function saveCardOnce(
  { database, payments }: ServerContext,
  orderId: string,
  { token, savedCard }: ChargeProgress,
): Promise<SaveCardOutcome> {
  if (savedCard) return { status: 'saved', card: savedCard }
  const outcome = await payments.saveCard(
    token,
    getProcessorKey(orderId, 'card'),
  )
  if (outcome.status === 'saved') {
    await database
      .updateTable('pendingCharges')
      .set({ savedCard: JSON.stringify(outcome.card) })
      .where('orderId', '=', orderId)
      .execute()
  }
  return outcome
}

async function requestCharge(
  context: ServerContext,
  order: OrderRow,
  charge: ChargeProgress,
): Promise<ChargeOutcome> {
  let { token } = charge
  // `token` is single use, so a card to be saved is charged by its saved token.
  if (charge.shouldSaveCard) {
    const outcome = await saveCardOnce(context, order.id, charge)
    if (outcome.status !== 'saved') return outcome
    token = outcome.card.processorToken
  }
  const idempotencyKey = getProcessorKey(order.id, 'charge')
  return context.payments.charge(
    order.id,
    token,
    idempotencyKey,
    order.totalCents,
  )
}

export async function scheduleChargeRetry(
  context: ServerContext,
  orderId: string,
  attemptCount: number,
): Promise<void> {
  await context.database
    .updateTable('pendingCharges')
    .set({ nextAttemptAt: getRetryTime(context, attemptCount) })
    .where('orderId', '=', orderId)
    .execute()
}

/** Calls the processor outside any transaction, then records its outcome. */
export async function attemptCharge(
  context: ServerContext,
  order: OrderRow,
  charge: ChargeProgress,
): Promise<OrderRow> {
  const outcome = await requestCharge(context, order, charge)
  // With no card to store, an approval needs no transaction around it.
  if (outcome.status === 'approved' && !charge.shouldSaveCard) {
    const { database, clock } = context
    const paidOrder = await markOrderPaid(database, order, outcome, clock.now())
    if (paidOrder) return paidOrder
  }
  if (outcome.status === 'approved' || outcome.status === 'declined') {
    return settleCharge(context, order.id, outcome)
  }
  await scheduleChargeRetry(context, order.id, charge.attemptCount)
  return order
}
