import dayjs from 'dayjs'

import { getServerTimeMs } from './server-clock'

/** The calendar day of `time` in `timeZone`, as YYYY-MM-DD. */
function getCalendarDay(time: string | number, timeZone: string): string {
  // The Swedish short date format is ISO 8601.
  return new Date(time).toLocaleDateString('sv-SE', { timeZone })
}

export function getToday(timeZone: string): string {
  return getCalendarDay(getServerTimeMs(), timeZone)
}

/** Formats a YYYY-MM-DD day, with its year unless that is the year of `today`. */
export function formatDay(day: string, today: string): string {
  const isCurrentYear = dayjs(day).isSame(today, 'year')
  return dayjs(day).format(isCurrentYear ? 'ddd, MMM D' : 'MMM D, YYYY')
}

export function formatDateTime(timestamp: string, timeZone: string): string {
  const day = getCalendarDay(timestamp, timeZone)
  const today = getToday(timeZone)
  const time = new Date(timestamp).toLocaleTimeString('en-US', {
    timeZone,
    timeStyle: 'short',
  })
  return `${day === today ? 'Today' : formatDay(day, today)}, ${time}`
}
