import type {
  SalesFigures,
  SalesRow,
} from '@second-steep/domain/contracts/staff/report'
import { stringify } from 'csv-stringify/sync'

const AMOUNT_COLUMNS: [header: string, figure: keyof SalesFigures][] = [
  ['Sales', 'salesCents'],
  ['Tax', 'taxCents'],
  ['Tips', 'tipCents'],
  ['Charged', 'chargedCents'],
  ['Sales refunded', 'refundedSalesCents'],
  ['Tax refunded', 'refundedTaxCents'],
  ['Tips refunded', 'refundedTipCents'],
  ['Refunds', 'refundedCents'],
  ['Net', 'netCents'],
]

export function renderSalesCsv(rows: SalesRow[]): string {
  const records = rows.map((row) => [
    row.day,
    row.locationName,
    String(row.orderCount),
    ...AMOUNT_COLUMNS.map(([, figure]) => row[figure]),
  ])
  return stringify(records, {
    // Excel reads a file without a byte order mark in the system code page.
    bom: true,
    record_delimiter: 'windows',
    header: true,
    columns: [
      'Day',
      'Location',
      'Orders',
      ...AMOUNT_COLUMNS.map(([header]) => header),
    ],
    // Excel splits an unquoted name at a semicolon in many locales.
    quoted_match: /[;\t\r\n]/,
    escape_formulas: true,
    cast: { number: (cents) => (cents / 100).toFixed(2) },
  })
}
