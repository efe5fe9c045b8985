import type { Page } from '@second-steep/domain/contracts/common'
import type {
  HistoryQuery,
  Usuals,
} from '@second-steep/domain/contracts/history'
import type { Order } from '@second-steep/domain/contracts/order'
import { ACTIVE_STATUSES } from '@second-steep/domain/order-status'
import { foldText } from '@second-steep/domain/text'
import {
  findUsualOrder,
  listUsualItems,
  RECENT_ORDER_COUNT,
} from '@second-steep/domain/usuals'
import type { Expression } from 'kysely'

import { containsWord } from '../database/contains-word'
import type { Database } from '../database/database'
import {
  buildPageQuery,
  decodeCursor,
  type PageBound,
  selectPage,
  toPage,
} from '../database/paging'
import { type Placeholders, prepareQuery } from '../database/prepared-query'
import { selectOrders, toOrder } from '../orders/order-queries'

function selectMemberOrders(
  database: Database,
  userId: string | Expression<string>,
) {
  return selectOrders(database)
    .where('orders.userId', '=', userId)
    .where('orders.paymentStatus', '!=', 'declined')
}

const selectUnfilteredRows = prepareQuery(
  'selectOrderHistory',
  (
    database,
    { userId, ...bound }: Placeholders<PageBound & { userId: string }>,
  ) => buildPageQuery(selectMemberOrders(database, userId), 'orders', bound),
)

/** Not prepared: the best plan depends on the status and the words. */
function selectFilteredPage(
  database: Database,
  userId: string,
  { status, search = '', cursor }: HistoryQuery,
) {
  let query = selectMemberOrders(database, userId)
  if (status) {
    query = query.where(
      'orders.status',
      'in',
      status === 'active' ? ACTIVE_STATUSES : [status],
    )
  }
  for (const word of foldText(search).match(/\S+/g) ?? []) {
    query = query.where(containsWord('orders.searchText', word))
  }
  return selectPage(query, 'orders', cursor)
}

async function selectUnfilteredPage(
  database: Database,
  userId: string,
  { cursor }: HistoryQuery,
) {
  const values = { userId, ...decodeCursor(cursor) }
  return toPage(await selectUnfilteredRows(database, values))
}

export async function listOrderHistory(
  database: Database,
  userId: string,
  query: HistoryQuery,
): Promise<Page<Order>> {
  const page =
    query.status || query.search
      ? await selectFilteredPage(database, userId, query)
      : await selectUnfilteredPage(database, userId, query)
  return { ...page, items: page.items.map(toOrder) }
}

export async function getUsuals(
  database: Database,
  userId: string,
): Promise<Usuals> {
  const recentOrders = await selectOrders(database)
    .where('orders.userId', '=', userId)
    .where('orders.status', 'not in', ['pendingPayment', 'cancelled'])
    .orderBy('orders.createdAt', 'desc')
    .limit(RECENT_ORDER_COUNT)
    .execute()
  const usualOrder = findUsualOrder(recentOrders)
  return {
    order: usualOrder && toOrder(usualOrder),
    items: listUsualItems(recentOrders),
  }
}
