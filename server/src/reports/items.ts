import type { Report } from '@second-steep/domain/contracts/staff/report'
import { sql } from 'kysely'

import type { Database } from '../database/database'
import { isInDayRange } from './day-range'
import { isAtLocation, type ReportScope } from './sales'

const TOP_ITEM_COUNT = 10

type ItemSales = Report['topItems'][number] & {
  rewardCount: number
  rewardValueCents: number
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
    select item_sales.*, name
    from item_sales join menu_items on menu_items.id = item_id
    order by quantity desc, sales_cents desc, name
  `.execute(database)

  return {
    topItems: rows.slice(0, TOP_ITEM_COUNT),
    rewards: {
      count: rows.reduce((sum, row) => sum + row.rewardCount, 0),
      menuValueCents: rows.reduce((sum, row) => sum + row.rewardValueCents, 0),
    },
  }
}
