import { orderRequestSchema } from '@second-steep/domain/contracts/checkout'
import {
  idempotencyHeadersSchema,
  idempotencyKeySchema,
} from '@second-steep/domain/contracts/common'
import { orderSchema } from '@second-steep/domain/contracts/order'
import * as z from 'zod'

import { getMember } from '../access/guards'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import {
  createOrderNotFound,
  findOrderByKey,
  toOrder,
} from '../orders/order-queries'
import { placeOrder } from './place-order'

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
