import fc from 'fast-check'
import { expect, test } from 'vitest'

import { insertBagLine } from '../../src/bag'
import { getRestoreIndex, isRemoval, listBagRows } from '../../src/bag-removals'
import { createUncheckedLine } from '../../src/bag-review'
import { createLine, LATTE } from './menu-fixtures'

const LINES = Array.from({ length: 5 }, (_, index) =>
  createLine(`line-${index}`, LATTE, { request: `Cup ${index}` }),
)

function listRows({ lines, removals }) {
  return listBagRows(lines.map(createUncheckedLine), removals)
}

/** Removes the line in row `rowIndex`, or restores it if it is removed. */
function toggleRow({ lines, removals }, rowIndex) {
  const rows = listRows({ lines, removals })
  const row = rows[rowIndex]
  if (isRemoval(row)) {
    return {
      lines: insertBagLine(lines, row.line, getRestoreIndex(rows, row)),
      removals: removals.filter((removal) => removal !== row),
    }
  }
  return {
    lines: lines.filter((line) => line !== row.line),
    removals: [...removals, { line: row.line, rowIndex }],
  }
}

test('every line keeps its row through any removals and undos', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(LINES.length - 1)), (rowIndexes) => {
      const bag = rowIndexes.reduce(toggleRow, { lines: LINES, removals: [] })
      expect(listRows(bag).map(({ line }) => line)).toEqual(LINES)
    }),
    { seed: 43 },
  )
})
