import pTimeout from 'p-timeout'
import type { Logger } from 'pino'

import type { Adapters } from './services'

const UNKNOWN_OUTCOME = { status: 'unknown' } as const

/**
 * Bounds every adapter call by `timeoutMs`. A payment call that fails resolves
 * to `unknown`; any other rejects.
 */
export function guardAdapters(
  { sms, payments, push }: Adapters,
  timeoutMs: number,
  logger: Logger,
): Adapters {
  async function callAdapter<Result>(
    method: string,
    call: () => Promise<Result>,
  ) {
    try {
      // `Promise.resolve` also accepts an adapter method that is synchronous.
      return await pTimeout(Promise.resolve(call()), {
        milliseconds: timeoutMs,
      })
    } catch (error) {
      // A vendor's message may quote a phone number or token, so it is dropped.
      const errorName = error instanceof Error ? error.name : typeof error
      logger.warn({ method, errorName }, 'Adapter call failed')
      throw new Error(`${method} failed with ${errorName}`)
    }
  }

  function callProcessor<Result>(method: string, call: () => Promise<Result>) {
    return callAdapter(`payments.${method}`, call).catch(() => UNKNOWN_OUTCOME)
  }

  return {
    sms: {
      sendCode: (...args) =>
        callAdapter('sms.sendCode', () => sms.sendCode(...args)),
    },
    push: {
      send: (message) => callAdapter('push.send', () => push.send(message)),
    },
    payments: {
      minimumChargeCents: payments.minimumChargeCents,
      charge: (...args) =>
        callProcessor('charge', () => payments.charge(...args)),
      findCharge: (key) =>
        callProcessor('findCharge', () => payments.findCharge(key)),
      refund: (request) =>
        callProcessor('refund', () => payments.refund(request)),
      saveCard: (...args) =>
        callProcessor('saveCard', () => payments.saveCard(...args)),
      removeCard: (token) =>
        callAdapter('payments.removeCard', () => payments.removeCard(token)),
    },
  }
}
