import type { ServerContext } from '../context'
import type { JobPayloads } from '../database/enqueue-job'
import type { OrderRow } from '../database/tables/orders'
import type { PushMessage } from '../services/services'

function describeHandOver({
  mode,
  tableNumber,
  locationName,
}: OrderRow): string {
  switch (mode) {
    case 'pickup':
      return `Pick it up at the counter at ${locationName}.`
    case 'dineIn':
      return `We'll bring it to table ${tableNumber}.`
    case 'downstairs':
      return "It's coming downstairs."
  }
}

function getPushText(order: OrderRow, kind: PushMessage['kind']) {
  return kind === 'ready'
    ? { title: `Order ${order.number} is ready`, body: describeHandOver(order) }
    : {
        title: `Order ${order.number} was cancelled`,
        body: order.cancelReason ?? '',
      }
}

/** Reads the token when sending: it may have passed to another member since. */
export async function sendOrderPush(
  { database, push }: ServerContext,
  { orderId, kind }: JobPayloads['sendOrderPush'],
): Promise<void> {
  const order = await database
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'orders.userId')
    .selectAll('orders')
    .select(['users.pushToken', 'users.pushPlatform'])
    .where('orders.id', '=', orderId)
    .where('users.notificationsEnabled', '=', true)
    .executeTakeFirst()
  if (!order?.pushToken) return

  const { pushToken: token, pushPlatform: platform } = order
  const { status } = await push.send({
    token,
    platform,
    kind,
    orderId,
    collapseKey: `${orderId}-${kind}`,
    ...getPushText(order, kind),
  })
  if (status === 'invalidToken') {
    await database
      .updateTable('users')
      .set({ pushToken: null, pushPlatform: null })
      .where('pushToken', '=', token)
      .execute()
  }
}
