import { Temporal } from 'temporal-polyfill'

import type { HoursRange, OpeningState } from './contracts/location'
import { closesOnNextDay } from './hours-ranges'

const DAYS_PER_WEEK = 7

interface Interval {
  startMs: number
  endMs: number
}

function getDayIndex(date: { dayOfWeek: number }): number {
  return date.dayOfWeek % DAYS_PER_WEEK
}

function resolveRange(
  range: HoursRange,
  date: Temporal.PlainDate,
  timeZone: string,
): Interval {
  const closeDate = closesOnNextDay(range) ? date.add({ days: 1 }) : date
  const start = date.toZonedDateTime({ timeZone, plainTime: range.open })
  const end = closeDate.toZonedDateTime({ timeZone, plainTime: range.close })
  return { startMs: start.epochMilliseconds, endMs: end.epochMilliseconds }
}

function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = []
  const sorted = [...intervals].sort((a, b) => a.startMs - b.startMs)
  for (const interval of sorted) {
    const previous = merged.at(-1)
    if (previous && interval.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs)
    } else {
      merged.push({ ...interval })
    }
  }
  return merged
}

/** Lists open intervals from the day before `today` to 8 days after it. */
function listOpenIntervals(
  hours: HoursRange[],
  today: Temporal.PlainDate,
  timeZone: string,
): Interval[] {
  const intervals: Interval[] = []
  for (let dayOffset = -1; dayOffset <= DAYS_PER_WEEK + 1; dayOffset++) {
    const date = today.add({ days: dayOffset })
    for (const range of hours) {
      if (range.day === getDayIndex(date)) {
        intervals.push(resolveRange(range, date, timeZone))
      }
    }
  }
  return mergeIntervals(intervals)
}

/** Server only: Hermes has no reliable time zone database. */
export function getOpeningState(
  { hours, timeZone }: { hours: HoursRange[]; timeZone: string },
  now: Date,
): OpeningState {
  const toLocalTime = (epochMs: number) =>
    Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(timeZone)
  const nowMs = now.getTime()
  const localNow = toLocalTime(nowMs)
  const today = localNow.toPlainDate()
  const localDay = getDayIndex(today)

  const interval = listOpenIntervals(hours, today, timeZone).find(
    ({ endMs }) => endMs > nowMs,
  )
  if (!interval) return { isOpen: false, localDay, nextChange: null }

  const isOpen = interval.startMs <= nowMs
  const changeMs = isOpen ? interval.endMs : interval.startMs
  // Hours repeat weekly, so a state that lasts a full week never changes.
  if (changeMs > localNow.add({ weeks: 1 }).epochMilliseconds) {
    return { isOpen, localDay, nextChange: null }
  }

  const localChange = toLocalTime(changeMs)
  return {
    isOpen,
    localDay,
    nextChange: {
      at: new Date(changeMs).toISOString(),
      day: getDayIndex(localChange),
      time: localChange.toPlainTime().toString({ smallestUnit: 'minute' }),
      daysAhead: today.until(localChange.toPlainDate()).days,
    },
  }
}
