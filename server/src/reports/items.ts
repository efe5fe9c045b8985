import type { Report } from '@second-steep/domain/contracts/staff/report'
import { sql } from 'kysely'

import type { Database } from '../database/database'
import { isInDayRange } from '../database/day-range'
import { isAtLocation, type ReportScope } from './sales'

const TOP_ITEM_COUNT = 10

type ItemSales = Report['topItems'][number] & {
  totalRewardCount: number
  totalRewardValueCents: number
}

/** Counts the lines of paid orders that were neither cancelled nor refunded. */
export async function summarizeItems(
  database: Database,
  scope: ReportScope,
): Promise<Pick<Report, 'topItems' | 'rewards'>> {
  const { rows } = await sql<ItemSales>`
    with paid_lines as (
      select * from completed_order_lines
      union all
      select * from order_lines where status in ('paid', 'preparing', 'ready')
    ), item_sales as (
      select item_id,
        sum(qty)::int as quantity,
        sum(qty * unit_cents)::float8 as sales_cents,
        sum(is_reward::int)::int as reward_count,
        sum(is_reward::int * menu_price_cents)::float8 as reward_value_cents
      from paid_lines
      where not exists (select from refunds where order_id = paid_lines.order_id)
        and ${isInDayRange('createdAt', scope)} and ${isAtLocation(scope)}
      group by item_id
    )
    select item_id, name, quantity, sales_cents,
      -- Window sums cover every item, because they precede the limit.
      sum(reward_count) over ()::int as total_reward_count,
      sum(reward_value_cents) over () as total_reward_value_cents
    from item_sales join menu_items on menu_items.id = item_id
    order by quantity desc, sales_cents desc, name
    limit ${TOP_ITEM_COUNT}
  `.execute(database)

  return {
    topItems: rows,
    rewards: {
      count: rows[0]?.totalRewardCount ?? 0,
      menuValueCents: rows[0]?.totalRewardValueCents ?? 0,
    },
  }
}
