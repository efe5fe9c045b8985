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

// Events further in the future are ignored, so a clock correction locks nobody out.
const MAX_CLOCK_SKEW_MS = 10_000

/** At most `maxCount` of `events` may fall within any `windowMs`. */
export interface RateLimit {
  events: { createdAt: Date }[]
  maxCount: number
  windowMs: number
  code: RefusalCode
  reason: string
}

/** The time until another event is allowed; 0 or less when it is allowed now. */
function calculateDelayMs(
  { events, maxCount, windowMs }: RateLimit,
  now: Date,
) {
  const limitingAgeMs = events
    .map(({ createdAt }) => now.getTime() - createdAt.getTime())
    .filter((ageMs) => ageMs > -MAX_CLOCK_SKEW_MS)
    .sort((a, b) => a - b)
    .at(maxCount - 1)
  return limitingAgeMs === undefined ? 0 : windowMs - limitingAgeMs
}

/** Refuses with the exceeded limit that has the longest delay. */
export function assertWithinLimits(limits: RateLimit[], now: Date): void {
  const [exceeded] = limits
    .map((limit) => ({ ...limit, delayMs: calculateDelayMs(limit, now) }))
    .filter(({ delayMs }) => delayMs > 0)
    .sort((a, b) => b.delayMs - a.delayMs)
  if (exceeded) {
    throw new RateLimitRefusal(exceeded.code, exceeded.reason, exceeded.delayMs)
  }
}
