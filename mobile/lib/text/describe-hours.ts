import type {
  CafeLocation,
  HoursRange,
} from '@second-steep/domain/contracts/location'
import { isAllDay, listDayRanges } from '@second-steep/domain/hours-ranges'
import dayjs from 'dayjs'
import { t } from 'i18next'

import { formatClockTime } from './format-time'

/** "07:00" is "7 AM". The date has no clock change in any time zone. */
function formatWallClock(time: string): string {
  return formatClockTime(`2001-01-10T${time}`).replace(':00', '')
}

function describeRange(range: HoursRange): string {
  if (isAllDay(range)) return t('location:hours.allDay')
  return t('location:hours.range', {
    open: formatWallClock(range.open),
    close: formatWallClock(range.close),
  })
}

/** Day 0 is "Sunday". */
export function formatWeekday(day: number): string {
  return dayjs().day(day).format('dddd')
}

/** One text for each range of `day`, such as "7 AM – 6:30 PM". */
export function describeDayHours(hours: HoursRange[], day: number): string[] {
  const ranges = listDayRanges(hours, day)
  return ranges.length > 0
    ? ranges.map(describeRange)
    : [t('location:status.closed')]
}

/** For a location that is not taking orders: when or why that changes. */
export function describeReopening({
  isOpen,
  nextChange,
}: CafeLocation): string {
  if (isOpen) return t('location:closed.paused')
  if (!nextChange) return t('location:closed.noHours')

  const time = formatWallClock(nextChange.time)
  if (nextChange.daysAhead === 0)
    return t('location:closed.opensToday', { time })
  if (nextChange.daysAhead === 1)
    return t('location:closed.opensTomorrow', { time })
  return t('location:closed.opensLater', {
    time,
    day: formatWeekday(nextChange.day),
  })
}
