import type { PaymentRequest } from '@second-steep/domain/contracts/checkout'
import { formatCents } from '@second-steep/domain/money'
import { isBelowMinimumCharge } from '@second-steep/domain/payment-choice'

import { isCardExpired } from '../cards/card-expiry'
import type { ServerContext } from '../context'
import { Refusal } from '../http/refusal'
import type { CardSummary } from '../services/payment-provider'

export interface PaymentSource {
  method: PaymentRequest['method']
  token: string
  shouldSaveCard: boolean
  card?: CardSummary
}

async function resolveSavedCard(
  context: ServerContext,
  userId: string,
  cardId: string,
): Promise<PaymentSource> {
  const card = await context.database
    .selectFrom('savedCards')
    .selectAll()
    .where('id', '=', cardId)
    .where('userId', '=', userId)
    .executeTakeFirst()
  if (!card)
    throw new Refusal(
      'notFound',
      'That card is no longer saved. Choose another way to pay.',
    )
  if (isCardExpired(card, context)) {
    throw new Refusal(
      'cardExpired',
      'That card has expired. Choose another way to pay.',
    )
  }
  return {
    method: 'savedCard',
    token: card.processorToken,
    shouldSaveCard: false,
    card,
  }
}

/** Returns what to charge `totalCents` to, or null when the total is 0. */
export async function resolvePayment(
  context: ServerContext,
  userId: string,
  payment: PaymentRequest | null | undefined,
  totalCents: number,
): Promise<PaymentSource | null> {
  if (totalCents === 0) return null

  const { minimumChargeCents } = context.payments
  if (isBelowMinimumCharge(totalCents, minimumChargeCents)) {
    throw new Refusal(
      'belowMinimumCharge',
      `The smallest card payment is ${formatCents(minimumChargeCents)}. Add an item or change the tip.`,
      { minimumChargeCents },
    )
  }
  if (!payment) throw new Refusal('paymentRequired', 'Choose how to pay.')
  if (payment.method === 'savedCard')
    return resolveSavedCard(context, userId, payment.cardId)

  const { method, token, save = false } = payment
  return { method, token, shouldSaveCard: method === 'card' && save }
}
