import type { Mode } from '@second-steep/domain/fulfilment'
import { t } from 'i18next'

export function joinDetails(
  details: readonly (string | null | undefined | false)[],
): string {
  return details.filter(Boolean).join(' · ')
}

/** "Pickup" or "Dine in · Table 7" */
export function describeFulfilment(fulfilment: {
  mode: Mode
  tableNumber: number | null
}): string {
  const { mode, tableNumber } = fulfilment
  const hasTable = mode === 'dineIn' && tableNumber !== null
  return joinDetails([
    t(`mode.${mode}`),
    hasTable && t('table', { tableNumber }),
  ])
}

/** "Oat milk · “Light ice, please”" */
export function describeLineChoices(line: {
  options: readonly { name: string }[]
  request: string | null
}): string {
  return joinDetails([
    ...line.options.map((option) => option.name),
    line.request && t('quoted', { text: line.request }),
  ])
}

/** "Latte" or "2 × Latte" */
export function describeLineName(line: { name: string; qty: number }): string {
  return line.qty > 1 ? `${line.qty} × ${line.name}` : line.name
}

const MAX_NAMED_LINES = 2

/** "Latte, 2 × Egg Sando and 1 more" */
export function summarizeLines(
  lines: readonly { name: string; qty: number }[],
): string {
  const names = lines.slice(0, MAX_NAMED_LINES).map(describeLineName).join(', ')
  const count = lines.length - MAX_NAMED_LINES
  return count > 0 ? t('history:moreItems', { names, count }) : names
}
