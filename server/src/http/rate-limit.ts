import type { RefusalCode } from '@second-steep/domain/refusal'

import { Refusal } from './refusal'

const relativeTime = new Intl.RelativeTimeFormat('en')

function formatDelay(seconds: number): string {
  if (seconds < 60) return relativeTime.format(seconds, 'second')
  const minutes = Math.ceil(seconds / 60)
  if (minutes < 60) return relativeTime.format(minutes, 'minute')
  return relativeTime.format(Math.ceil(minutes / 60), 'hour')
}

/** A 429 that states its delay in `message`, `details` and Retry-After. */
export class RateLimitRefusal extends Refusal {
  readonly retryAfterSeconds: number

  constructor(code: RefusalCode, reason: string, delayMs: number) {
    const retryAfterSeconds = Math.ceil(delayMs / 1000)
    super(code, `${reason} Try again ${formatDelay(retryAfterSeconds)}.`, {
      retryAfterSeconds,
    })
    this.retryAfterSeconds = retryAfterSeconds
  }
}
