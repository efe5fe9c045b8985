import { idParamsSchema } from '@second-steep/domain/contracts/common'
import {
  orderReasonSchema,
  orderSchema,
  prepTimeSchema,
} from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'

import { getStaff } from '../access/guards'
import { recordAuditEntry } from '../audit/record-entry'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import {
  cancelOrder,
  completeOrder,
  type LockedOrder,
  markOrderReady,
  prepareOrder,
  refundOrder,
  withLockedOrder,
} from './order-actions'
import { getOrder } from './order-queries'

const ACTION_SCHEMA = { params: idParamsSchema, response: { 200: orderSchema } }

const REVERSALS = [
  {
    name: 'cancel',
    access: 'barista',
    reverseOrder: cancelOrder,
    auditVerb: 'Cancelled',
    summary: 'Cancel an order and refund it',
  },
  {
    name: 'refund',
    access: 'owner',
    reverseOrder: refundOrder,
    auditVerb: 'Refunded',
    summary: 'Refund a fulfilled order, or retry a failed refund',
  },
] as const

async function applyAction(
  context: ServerContext,
  orderId: string,
  action: (locked: LockedOrder) => Promise<void>,
) {
  await withLockedOrder(context, orderId, action)
  return getOrder(context.database, orderId)
}

export function registerFulfilmentRoutes(
  app: App,
  context: ServerContext,
): void {
  const config = { access: 'barista' } as const

  app.post(
    '/staff/orders/:id/prepare',
    {
      config,
      schema: {
        ...ACTION_SCHEMA,
        summary: 'Accept an order, or change its prep time',
        body: prepTimeSchema,
      },
    },
    ({ params, body }) =>
      applyAction(context, params.id, (locked) => prepareOrder(locked, body)),
  )

  app.post(
    '/staff/orders/:id/ready',
    { config, schema: { ...ACTION_SCHEMA, summary: 'Mark an order ready' } },
    ({ params }) => applyAction(context, params.id, markOrderReady),
  )

  app.post(
    '/staff/orders/:id/complete',
    { config, schema: { ...ACTION_SCHEMA, summary: 'Hand an order over' } },
    ({ params }) => applyAction(context, params.id, completeOrder),
  )
}

export function registerReversalRoutes(app: App, context: ServerContext): void {
  for (const { name, access, reverseOrder, auditVerb, summary } of REVERSALS) {
    app.post(
      `/staff/orders/:id/${name}`,
      {
        config: { access },
        schema: { ...ACTION_SCHEMA, summary, body: orderReasonSchema },
      },
      (request) =>
        applyAction(context, request.params.id, async (locked) => {
          const { transaction, order, now } = locked
          const { reason } = request.body
          await reverseOrder(locked, reason)
          await recordAuditEntry(
            transaction,
            {
              staffId: getStaff(request).id,
              action: `order.${name}`,
              subjectId: order.id,
              summary: `${auditVerb} order ${order.number} at ${order.locationName} (${formatCents(order.totalCents)}): ${reason}`,
            },
            now,
          )
        }),
    )
  }
}
