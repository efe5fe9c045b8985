import { cx } from 'class-variance-authority'
import type { ReactNode } from 'react'

export interface Column<Row> {
  header: string
  /** Keeps the header for screen readers only. */
  isHeaderHidden?: boolean
  align?: 'right'
  className?: string
  renderCell: (row: Row) => ReactNode
}

interface TableProps<Row> {
  label: string
  columns: Column<Row>[]
  rows: Row[]
  totalRow?: Row
  getRowKey: (row: Row) => string
  /** A pointer shortcut; a cell must hold a button for keyboard users. */
  onRowClick?: (row: Row) => void
}

function getCellClasses<Row>({ align, className }: Column<Row>): string {
  return cx(
    'px-1.5 py-2 first:pl-4 last:pr-4 lg:px-3 lg:first:pl-5 lg:last:pr-5',
    align === 'right'
      ? 'whitespace-nowrap text-right tabular-nums'
      : 'text-left',
    className,
  )
}

export function Table<Row>({
  label,
  columns,
  rows,
  totalRow,
  getRowKey,
  onRowClick,
}: TableProps<Row>) {
  const renderCells = (row: Row) =>
    columns.map((column) => (
      <td key={column.header} className={getCellClasses(column)}>
        {column.renderCell(row)}
      </td>
    ))

  return (
    <div className="relative shrink-0 overflow-x-auto rounded-card bg-card">
      <table aria-label={label} className="w-full text-sm">
        <thead>
          <tr className="h-12 text-[13px] text-muted">
            {columns.map((column) => (
              <th
                key={column.header}
                scope="col"
                className={cx('font-medium', getCellClasses(column))}
              >
                <span className={cx(column.isHeaderHidden && 'sr-only')}>
                  {column.header}
                </span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={getRowKey(row)}
              onClick={onRowClick && (() => onRowClick(row))}
              className={cx(
                'h-[52px] border-t border-line',
                onRowClick && 'cursor-pointer hover:bg-page active:bg-fill',
              )}
            >
              {renderCells(row)}
            </tr>
          ))}
        </tbody>
        {totalRow && (
          <tfoot>
            <tr className="h-[52px] bg-accent-tint font-bold">
              {renderCells(totalRow)}
            </tr>
          </tfoot>
        )}
      </table>
    </div>
  )
}
