import { type Expression, type SqlBool, sql } from 'kysely'
import { Temporal } from 'temporal-polyfill'

import { getDayStart } from '../time'

/** Calendar days as YYYY-MM-DD, both inclusive, in `timeZone`. */
export interface DayRange {
  from: string
  to: string
  timeZone: string
}

/** Compares `column` with two instants, so its index applies. */
export function isInDayRange(
  column: string,
  { from, to, timeZone }: DayRange,
): Expression<SqlBool> {
  const start = getDayStart(Temporal.PlainDate.from(from), timeZone)
  const end = getDayStart(
    Temporal.PlainDate.from(to).add({ days: 1 }),
    timeZone,
  )
  return sql`${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end}`
}
