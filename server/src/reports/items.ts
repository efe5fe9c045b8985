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
    with item_sales as (
      select "itemId" as item_id,
        sum(qty)::int as quantity,
        sum(qty * "unitCents")::float8 as sales_cents,
        sum("isReward"::int)::int as reward_count,
        sum("isReward"::int * "menuPriceCents")::float8 as reward_value_cents
      from orders, jsonb_to_recordset(lines) as line (
        "itemId" uuid, qty int, "unitCents" int,
        "menuPriceCents" int, "isReward" boolean
      )
      where status not in ('pendingPayment', 'cancelled')
        and not exists (select from refunds where order_id = orders.id)
        and ${isInDayRange('orders.createdAt', scope)} and ${isAtLocation(scope)}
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
