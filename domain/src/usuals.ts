import { getSelectionKey } from './bag'
import type { Usuals } from './contracts/history'
import type { LineSelection } from './pricing'

/** How many of a member's latest orders count as recent. */
export const RECENT_ORDER_COUNT = 30

interface PastOrder {
  lines: LineSelection[]
}

/** Returns the first value of each key, most frequent first; ties keep their order. */
function rankByFrequency<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Value[] {
  const groups = new Map<string, { firstValue: Value; count: number }>()
  for (const value of values) {
    const key = getKey(value)
    const { firstValue, count } = groups.get(key) ?? {
      firstValue: value,
      count: 0,
    }
    groups.set(key, { firstValue, count: count + 1 })
  }
  return [...groups.values()]
    .sort((a, b) => b.count - a.count)
    .map(({ firstValue }) => firstValue)
}

/** Ignores line order, and whether a line was paid for or a reward. */
function getOrderKey({ lines }: PastOrder): string {
  return lines
    .flatMap((line) => Array<string>(line.qty).fill(getSelectionKey(line)))
    .sort()
    .join()
}

/** The most repeated of `orders` (newest first); the newest wins a tie. */
export function findUsualOrder<Order extends PastOrder>(
  orders: readonly Order[],
): Order | null {
  return rankByFrequency(orders, getOrderKey)[0] ?? null
}

/** The items of `orders` (newest first), most often ordered first. */
export function listUsualItems(orders: readonly PastOrder[]): Usuals['items'] {
  const lines = orders.flatMap((order) => order.lines)
  return rankByFrequency(lines, (line) => line.itemId).map(
    ({ itemId, optionIds }) => ({
      itemId,
      optionIds,
    }),
  )
}
