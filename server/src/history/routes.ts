import { createPageSchema } from '@second-steep/domain/contracts/common'
import {
  historyQuerySchema,
  usualsSchema,
} from '@second-steep/domain/contracts/history'
import { orderSchema } from '@second-steep/domain/contracts/order'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { getMember } from '../http/guards'
import { getUsuals, listOrderHistory } from './history-queries'

export function registerHistoryRoutes(
  app: App,
  { database }: ServerContext,
): void {
  app.get(
    '/orders',
    {
      schema: {
        summary: "List the member's orders",
        querystring: historyQuerySchema,
        response: { 200: createPageSchema(orderSchema) },
      },
    },
    (request) =>
      listOrderHistory(database, getMember(request).id, request.query),
  )

  app.get(
    '/me/usuals',
    {
      schema: {
        summary: "Get the member's usual order and items",
        response: { 200: usualsSchema },
      },
    },
    (request) => getUsuals(database, getMember(request).id),
  )
}
