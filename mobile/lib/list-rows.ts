import { formatMonth } from '@/lib/text/format-time'

/** An item, or the title of the section that follows. */
export type ListRow<Item = { id: string }> = Item | string

export const getRowKey = (row: ListRow) =>
  typeof row === 'string' ? row : row.id

export const getRowType = (row: ListRow) => typeof row

export function insertMonthTitles<Item extends { createdAt: string }>(
  items: Item[],
  todayMs: number,
): ListRow<Item>[] {
  const rows: ListRow<Item>[] = []
  let previousMonthIndex: number | undefined
  for (const item of items) {
    const date = new Date(item.createdAt)
    const monthIndex = date.getFullYear() * 12 + date.getMonth()
    if (monthIndex !== previousMonthIndex)
      rows.push(formatMonth(item.createdAt, todayMs))
    previousMonthIndex = monthIndex
    rows.push(item)
  }
  return rows
}
