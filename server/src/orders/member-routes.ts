import { idParamsSchema } from '@second-steep/domain/contracts/common'
import { orderSchema } from '@second-steep/domain/contracts/order'
import {
  canMemberCancel,
  MEMBER_CANCEL_REASON,
} from '@second-steep/domain/order-status'

import { getMember } from '../access/guards'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { createStatusConflict } from './change-status'
import { cancelOrder, withLockedOrder } from './order-actions'
import { createOrderNotFound, getOrder } from './order-queries'

export function registerTrackingRoutes(app: App, context: ServerContext): void {
  const schema = { params: idParamsSchema, response: { 200: orderSchema } }

  app.get(
    '/orders/:id',
    { schema: { ...schema, summary: 'Get an order' } },
    async (request) => {
      const order = await getOrder(context.database, request.params.id)
      if (order.userId !== getMember(request).id) throw createOrderNotFound()
      return order
    },
  )

  app.post(
    '/orders/:id/cancel',
    {
      schema: {
        ...schema,
        summary: 'Cancel an order that the kitchen has not accepted',
      },
    },
    async (request) => {
      await withLockedOrder(context, request.params.id, async (locked) => {
        const { order } = locked
        if (order.userId !== getMember(request).id) throw createOrderNotFound()
        if (!canMemberCancel(order.status)) throw createStatusConflict(order)
        await cancelOrder(locked, MEMBER_CANCEL_REASON)
      })
      return getOrder(context.database, request.params.id)
    },
  )
}
