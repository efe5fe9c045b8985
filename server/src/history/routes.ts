import { createPageSchema } from '@second-steep/domain/contracts/common'
import {
  historyQuerySchema,
  usualsSchema,
} from '@second-steep/domain/contracts/history'
import {
  ledgerEntrySchema,
  ledgerQuerySchema,
} from '@second-steep/domain/contracts/ledger'
import { orderSchema } from '@second-steep/domain/contracts/order'

import { getMember } from '../access/guards'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { listLedgerEntries } from './coin-activity'
import { getUsuals, listOrderHistory } from './order-history'

export function registerHistoryRoutes(app: App, context: ServerContext): void {
  const { database } = context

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

  app.get(
    '/me/ledger',
    {
      schema: {
        summary: "List the member's coin activity",
        querystring: ledgerQuerySchema,
        response: { 200: createPageSchema(ledgerEntrySchema) },
      },
    },
    (request) =>
      listLedgerEntries(context, getMember(request).id, request.query),
  )
}
