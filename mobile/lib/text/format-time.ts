import dayjs from 'dayjs'
import { t } from 'i18next'

type Timestamp = string | number

/** "8:12 AM", with a no-break space. */
export function formatClockTime(timestamp: Timestamp): string {
  return dayjs(timestamp).format('h:mm\u00A0A')
}

/** "Today", "Yesterday", "Mon, Jan 4", or "Dec 29, 2026" in another year. */
export function formatDay(timestamp: Timestamp, todayMs: number): string {
  const date = dayjs(timestamp)
  const today = dayjs(todayMs)
  if (date.isSame(today, 'day')) return t('day.today')
  if (date.isSame(today.subtract(1, 'day'), 'day')) return t('day.yesterday')
  return date.format(date.isSame(today, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY')
}

/** "Today, 8:12 AM" */
export function formatDayAndTime(
  timestamp: Timestamp,
  todayMs: number,
): string {
  return `${formatDay(timestamp, todayMs)}, ${formatClockTime(timestamp)}`
}

/** "January", or "December 2026" in another year. */
export function formatMonth(timestamp: Timestamp, todayMs: number): string {
  const date = dayjs(timestamp)
  return date.format(date.isSame(todayMs, 'year') ? 'MMMM' : 'MMMM YYYY')
}

/** "Jan 4, 2027, 8:12 AM", for text that is read on a later day. */
export function formatFullTimestamp(timestamp: Timestamp): string {
  return dayjs(timestamp).format('MMM D, YYYY, h:mm A')
}
