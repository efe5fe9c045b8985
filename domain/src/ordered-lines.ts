import { getSelectionKey } from './bag'
import type { LineSelection } from './pricing'

function getLineKey(line: LineSelection): string {
  return `${line.rewardId ?? ''}${getSelectionKey(line)}`
}

/**
 * Subtracts a paid order from the bag. The bag may have changed while the
 * payment's outcome was unknown, and what was added since then stays.
 */
export function subtractOrderedLines<Line extends LineSelection>(
  bagLines: readonly Line[],
  orderLines: readonly LineSelection[],
): Line[] {
  const orderedQuantities = new Map<string, number>()
  for (const line of orderLines) {
    const key = getLineKey(line)
    orderedQuantities.set(key, (orderedQuantities.get(key) ?? 0) + line.qty)
  }

  return bagLines.flatMap((line) => {
    const key = getLineKey(line)
    const orderedQty = orderedQuantities.get(key) ?? 0
    orderedQuantities.set(key, Math.max(0, orderedQty - line.qty))
    return line.qty > orderedQty
      ? [{ ...line, qty: line.qty - orderedQty }]
      : []
  })
}
