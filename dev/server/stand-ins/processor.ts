import { randomUUID } from 'node:crypto'
import { crc32 } from 'node:zlib'

import type {
  Approval,
  ChargeLookup,
  ChargeOutcome,
  Decline,
  PaymentProvider,
  RefundOutcome,
  RefundRequest,
  SaveCardOutcome,
} from '../../../server/src/services/payment-provider'
import { parseTokenCard, type TestCard } from '../card-token'

// A saved token wraps the single-use one, so it stays valid after a restart.
const SAVED_TOKEN_PREFIX = 'saved_'

interface Transfer {
  orderId: string
  amountCents: number
}

function createDecline(message: string): Decline {
  return { status: 'declined', message }
}

function getCard(token: string): TestCard {
  const last4 = String(crc32(token) % 10_000).padStart(4, '0')
  const expYear = new Date().getFullYear() + 5
  return (
    parseTokenCard(token) ?? { brand: 'Visa', last4, expMonth: 12, expYear }
  )
}

/** An in-memory card processor whose outcome is chosen by the token's prefix. */
export class StandInProcessor implements PaymentProvider {
  readonly minimumChargeCents = 50
  readonly charges: Transfer[] = []
  readonly refunds: Transfer[] = []
  readonly removedCardTokens = new Set<string>()
  readonly #usedTokens = new Set<string>()
  readonly #timedOutTokens = new Set<string>()
  readonly #refundedPaymentRefs = new Set<string>()
  readonly #chargesByKey = new Map<string, Approval | Decline>()
  readonly #savedCardsByKey = new Map<string, SaveCardOutcome>()
  readonly #refundKeys = new Set<string>()

  async charge(
    orderId: string,
    token: string,
    idempotencyKey: string,
    amountCents: number,
  ): Promise<ChargeOutcome> {
    const firstOutcome = this.#chargesByKey.get(idempotencyKey)
    if (firstOutcome) return firstOutcome

    const outcome = this.#authorizeCharge(token, amountCents)
    this.#chargesByKey.set(idempotencyKey, outcome)
    if (outcome.status === 'declined') return outcome

    this.charges.push({ orderId, amountCents })
    if (token.includes('tok_timeout_') && !this.#timedOutTokens.has(token)) {
      this.#timedOutTokens.add(token)
      return { status: 'unknown' }
    }
    return outcome
  }

  async findCharge(idempotencyKey: string): Promise<ChargeLookup> {
    return this.#chargesByKey.get(idempotencyKey) ?? { status: 'notFound' }
  }

  /** Accepts an unknown `paymentRef`: seeded orders and restarts produce them. */
  async refund(request: RefundRequest): Promise<RefundOutcome> {
    const { orderId, paymentRef, amountCents, idempotencyKey } = request
    if (this.#refundKeys.has(idempotencyKey)) return { status: 'done' }
    if (this.#refundedPaymentRefs.has(paymentRef)) {
      return { status: 'failed', message: 'That charge is already refunded.' }
    }
    this.#refundKeys.add(idempotencyKey)
    this.#refundedPaymentRefs.add(paymentRef)
    this.refunds.push({ orderId, amountCents })
    return { status: 'done' }
  }

  async saveCard(
    token: string,
    idempotencyKey: string,
  ): Promise<SaveCardOutcome> {
    const card = {
      ...getCard(token),
      processorToken: SAVED_TOKEN_PREFIX + token,
    }
    const outcome = this.#savedCardsByKey.get(idempotencyKey) ??
      this.#consumeToken(token) ?? { status: 'saved', card }
    this.#savedCardsByKey.set(idempotencyKey, outcome)
    return outcome
  }

  async removeCard(processorToken: string): Promise<void> {
    this.removedCardTokens.add(processorToken)
  }

  #consumeToken(token: string): Decline | null {
    if (this.#usedTokens.has(token)) {
      return createDecline(
        'Those card details were already used. Enter them again.',
      )
    }
    this.#usedTokens.add(token)
    return null
  }

  #authorizeCharge(token: string, amountCents: number): Approval | Decline {
    if (amountCents < this.minimumChargeCents) {
      return createDecline('That amount is below the minimum charge.')
    }
    if (this.removedCardTokens.has(token)) {
      return createDecline('That card is no longer saved.')
    }
    const isSaved = token.startsWith(SAVED_TOKEN_PREFIX)
    const reuseDecline = isSaved ? null : this.#consumeToken(token)
    if (reuseDecline) return reuseDecline

    const cardToken = isSaved ? token.slice(SAVED_TOKEN_PREFIX.length) : token
    if (!/^tok_(approve|timeout)_/.test(cardToken)) {
      return createDecline('Your card was declined. Try another card.')
    }
    const { brand, last4 } = getCard(cardToken)
    return {
      status: 'approved',
      paymentRef: `ch_${randomUUID()}`,
      card: { brand, last4 },
    }
  }
}
