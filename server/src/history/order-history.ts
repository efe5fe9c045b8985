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

import { containsWord } from '../database/contains-word'
import type { Database } from '../database/database'
import { selectPage } from '../database/paging'
import { selectOrders, toOrder } from '../orders/order-queries'

export async function listOrderHistory(
  database: Database,
  userId: string,
  { status, search = '', cursor }: HistoryQuery,
): Promise<Page<Order>> {
  let query = selectOrders(database)
    .where('orders.userId', '=', userId)
    .where('orders.paymentStatus', '!=', 'declined')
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

  const page = await selectPage(query, 'orders', cursor)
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
