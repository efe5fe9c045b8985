const QUICK_FORM = {
  operationCount: 400,
  duplicatedOrderCount: 60,
  conflictCount: 10,
  killCount: 3,
  disconnectionCount: 3,
  outageCallCount: 8,
  badRequestCount: 1000,
}

const LONG_FORM = {
  operationCount: 10_000,
  duplicatedOrderCount: 2000,
  conflictCount: 200,
  killCount: 50,
  disconnectionCount: 20,
  outageCallCount: 40,
  badRequestCount: 10_000,
}

const IS_LONG_FORM = process.env.DRILL_FORM === 'long'

export const DRILL_SIZE = IS_LONG_FORM ? LONG_FORM : QUICK_FORM
export const DRILL_SEED = Number(process.env.DRILL_SEED ?? 1)

export function reportFigures(drillName, figures) {
  if (IS_LONG_FORM) console.log(`${drillName}: ${JSON.stringify(figures)}`)
}

export function countValues(values) {
  const counts = {}
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1
  return counts
}
