import { orderRequestSchema } from '@second-steep/domain/contracts/checkout'
import {
  idempotencyHeadersSchema,
  idempotencyKeySchema,
  idParamsSchema,
} from '@second-steep/domain/contracts/common'
import { orderSchema } from '@second-steep/domain/contracts/order'
import { canMemberCancel } from '@second-steep/domain/order-status'
import * as z from 'zod'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { getMember } from '../http/guards'
import { createStatusConflict } from './change-status'
import { cancelOrder, withLockedOrder } from './order-actions'
import {
  createOrderNotFound,
  findOrderByKey,
  getOrder,
  toOrder,
} from './order-queries'
import { placeOrder } from './place-order'

const MEMBER_CANCEL_REASON = 'Cancelled in the app'

export function registerCheckoutRoutes(app: App, context: ServerContext): void {
  app.post(
    '/orders',
    {
      schema: {
        summary: 'Place and pay for an order',
        headers: idempotencyHeadersSchema,
        body: orderRequestSchema,
        response: {
          201: orderSchema.describe('Paid, or a replay of a settled order'),
          202: orderSchema.describe("The payment's outcome is not yet known"),
        },
      },
    },
    async (request, reply) => {
      const order = await placeOrder(
        context,
        getMember(request).id,
        request.headers['idempotency-key'],
        request.body,
      )
      return reply
        .status(order.status === 'pendingPayment' ? 202 : 201)
        .send(order)
    },
  )

  app.get(
    '/orders/by-key/:key',
    {
      schema: {
        summary: 'Find the order placed with an idempotency key',
        params: z.object({ key: idempotencyKeySchema }),
        response: { 200: orderSchema },
      },
    },
    async (request) => {
      const row = await findOrderByKey(
        context.database,
        getMember(request).id,
        request.params.key,
      )
      if (!row) throw createOrderNotFound()
      return toOrder(row)
    },
  )
}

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
