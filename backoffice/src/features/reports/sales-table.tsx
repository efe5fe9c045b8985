import type {
  Report,
  SalesFigures,
  SalesRow,
} from '@second-steep/domain/contracts/staff/report'
import { formatCents, formatInteger } from '@second-steep/domain/money'

import { type Column, Table } from '../../components/table'
import { formatDay } from '../../lib/dates'

type DisplayRow = SalesFigures & Partial<SalesRow> & { dayLabel: string }

function createAmountColumn(
  header: string,
  figure: keyof SalesFigures,
): Column<DisplayRow> {
  return {
    header,
    align: 'right',
    renderCell: (row) => formatCents(row[figure]),
  }
}

const COLUMNS: Column<DisplayRow>[] = [
  {
    header: 'Day',
    className: 'whitespace-nowrap',
    renderCell: (row) => row.dayLabel,
  },
  { header: 'Location', renderCell: (row) => row.locationName },
  {
    header: 'Orders',
    align: 'right',
    renderCell: (row) => formatInteger(row.orderCount),
  },
  createAmountColumn('Sales', 'salesCents'),
  createAmountColumn('Tax', 'taxCents'),
  createAmountColumn('Tips', 'tipCents'),
  createAmountColumn('Refunds', 'refundedCents'),
  createAmountColumn('Net', 'netCents'),
]

export function SalesTable({
  report,
  today,
}: {
  report: Report
  today: string
}) {
  const rows = report.rows
    .toSorted((a, b) => b.day.localeCompare(a.day))
    .map((row) => ({ ...row, dayLabel: formatDay(row.day, today) }))
  return (
    <Table<DisplayRow>
      label="Sales by day and location"
      columns={COLUMNS}
      rows={rows}
      totalRow={{ ...report.totals, dayLabel: 'Total' }}
      getRowKey={({ day, locationId }) => `${day} ${locationId}`}
    />
  )
}
