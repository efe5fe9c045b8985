import type { BagLine } from './bag'
import type { ReviewedLine } from './bag-review'

/** A removed line. It keeps its row in the bag until it is restored. */
export interface Removal {
  line: BagLine
  rowIndex: number
}

export type BagRow = ReviewedLine | Removal

export function isRemoval(row: BagRow): row is Removal {
  return 'rowIndex' in row
}

export function listBagRows(
  lines: readonly ReviewedLine[],
  removals: readonly Removal[],
): BagRow[] {
  const rows: BagRow[] = [...lines]
  const sortedRemovals = [...removals].sort((a, b) => a.rowIndex - b.rowIndex)
  for (const removal of sortedRemovals) {
    rows.splice(removal.rowIndex, 0, removal)
  }
  return rows
}

/** The index among the bag's lines that puts `removal` back in its row. */
export function getRestoreIndex(
  rows: readonly BagRow[],
  removal: Removal,
): number {
  return rows.slice(0, removal.rowIndex).filter((row) => !isRemoval(row)).length
}
