import dayjs from 'dayjs'

const DAY_FORMAT = 'YYYY-MM-DD'

export interface Period {
  from: string
  to: string
}

function addDays(day: string, dayCount: number): string {
  return dayjs(day).add(dayCount, 'day').format(DAY_FORMAT)
}

export function getTrailingPeriod(today: string, dayCount: number): Period {
  return { from: addDays(today, 1 - dayCount), to: today }
}

function getPreviousMonth(today: string): Period {
  const month = dayjs(today).subtract(1, 'month')
  return {
    from: month.startOf('month').format(DAY_FORMAT),
    to: month.endOf('month').format(DAY_FORMAT),
  }
}

export function listPresetPeriods(today: string) {
  return [
    { label: 'Today', ...getTrailingPeriod(today, 1) },
    { label: '7 days', ...getTrailingPeriod(today, 7) },
    { label: '30 days', ...getTrailingPeriod(today, 30) },
    { label: 'Last month', ...getPreviousMonth(today) },
  ]
}

export function listDays({ from, to }: Period): string[] {
  const dayCount = dayjs(to).diff(from, 'day') + 1
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    addDays(from, dayIndex),
  )
}
