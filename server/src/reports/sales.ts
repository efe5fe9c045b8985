import type {
  SalesFigures,
  SalesRow,
} from '@second-steep/domain/contracts/staff/report'
import { sql } from 'kysely'

import type { Database } from '../database/database'
import { type DayRange, isInDayRange } from '../database/day-range'

export interface ReportScope extends DayRange {
  locationId?: string
}

export function isAtLocation({ locationId }: ReportScope) {
  return locationId ? sql`location_id = ${locationId}` : sql`true`
}

/**
 * Sums order amounts by location and by the local day of `column`. pg returns
 * bigint as text; float8 arrives as a number and is exact below 2^53.
 */
function selectDailySums(column: string, { timeZone }: ReportScope) {
  return sql`
    select (${sql.ref(column)} at time zone ${timeZone})::date as day,
      location_id,
      count(*)::int as order_count,
      sum(subtotal_cents)::float8 as sales_cents,
      sum(tax_cents)::float8 as tax_cents,
      sum(tip_cents)::float8 as tip_cents,
      sum(total_cents)::float8 as total_cents`
}

/**
 * Follows the money as the processor does: a charge counts even when its order
 * is cancelled, and a refund counts on the day that it settles.
 */
export async function listSalesRows(
  database: Database,
  scope: ReportScope,
): Promise<SalesRow[]> {
  const { rows } = await sql<SalesRow>`
    with charged as (
      ${selectDailySums('orders.createdAt', scope)}
      from orders
      where payment_status in ('approved', 'notRequired')
        and ${isInDayRange('orders.createdAt', scope)} and ${isAtLocation(scope)}
      group by day, location_id
    ), refunded as (
      ${selectDailySums('refunds.settledAt', scope)}
      from refunds join orders on orders.id = refunds.order_id
      where refunds.status = 'done'
        and ${isInDayRange('refunds.settledAt', scope)} and ${isAtLocation(scope)}
      group by day, location_id
    )
    select to_char(day, 'YYYY-MM-DD') as day,
      location_id,
      locations.name as location_name,
      coalesce(charged.order_count, 0) as order_count,
      coalesce(charged.sales_cents, 0) as sales_cents,
      coalesce(charged.tax_cents, 0) as tax_cents,
      coalesce(charged.tip_cents, 0) as tip_cents,
      coalesce(charged.total_cents, 0) as charged_cents,
      coalesce(refunded.sales_cents, 0) as refunded_sales_cents,
      coalesce(refunded.tax_cents, 0) as refunded_tax_cents,
      coalesce(refunded.tip_cents, 0) as refunded_tip_cents,
      coalesce(refunded.total_cents, 0) as refunded_cents,
      coalesce(charged.total_cents, 0) - coalesce(refunded.total_cents, 0)
        as net_cents
    from charged full join refunded using (day, location_id)
    join locations on locations.id = location_id
    order by 1, location_name
  `.execute(database)
  return rows
}

export function sumSalesRows(rows: SalesRow[]): SalesFigures {
  const sumFigure = (figure: keyof SalesFigures) =>
    rows.reduce((sum, row) => sum + row[figure], 0)
  return {
    orderCount: sumFigure('orderCount'),
    salesCents: sumFigure('salesCents'),
    taxCents: sumFigure('taxCents'),
    tipCents: sumFigure('tipCents'),
    chargedCents: sumFigure('chargedCents'),
    refundedSalesCents: sumFigure('refundedSalesCents'),
    refundedTaxCents: sumFigure('refundedTaxCents'),
    refundedTipCents: sumFigure('refundedTipCents'),
    refundedCents: sumFigure('refundedCents'),
    netCents: sumFigure('netCents'),
  }
}
