import type { HoursRange } from './contracts/location'

export function closesOnNextDay({ open, close }: HoursRange): boolean {
  return close <= open
}

export function isAllDay({ open, close }: HoursRange): boolean {
  return open === '00:00' && close === '00:00'
}

/** The ranges that open on `day`, earliest first. */
export function listDayRanges(hours: HoursRange[], day: number): HoursRange[] {
  return hours
    .filter((range) => range.day === day)
    .sort((a, b) => a.open.localeCompare(b.open))
}
