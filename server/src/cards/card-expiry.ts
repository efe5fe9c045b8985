import type { ServerContext } from '../context'
import { getLocalDate } from '../time'

/** A card is valid through the last day of its expiry month. */
export function isCardExpired(
  { expMonth, expYear }: { expMonth: number; expYear: number },
  { clock, settings }: ServerContext,
): boolean {
  const { year, month } = getLocalDate(clock.now(), settings.CAFE_TIME_ZONE)
  return expYear < year || (expYear === year && expMonth < month)
}
