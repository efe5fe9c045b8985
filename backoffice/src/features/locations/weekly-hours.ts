import type { HoursRange } from '@second-steep/domain/contracts/location'
import { isAllDay, listDayRanges } from '@second-steep/domain/hours-ranges'
import dayjs from 'dayjs'

/** Monday first, as the week is displayed. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0]

export const DEFAULT_RANGE = { open: '08:00', close: '17:00' }

export function getDayName(day: number): string {
  return dayjs().day(day).format('dddd')
}

/** Formats "13:30" as "1:30 PM". */
export function formatClockTime(time: string): string {
  return dayjs(`2000-01-01T${time}`).format('h:mm A')
}

function formatRange(range: HoursRange): string {
  if (isAllDay(range)) return 'All day'
  return `${formatClockTime(range.open)} – ${formatClockTime(range.close)}`
}

export function formatDayRanges(hours: HoursRange[], day: number): string[] {
  return listDayRanges(hours, day).map(formatRange)
}
