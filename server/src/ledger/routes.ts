import { createPageSchema } from '@second-steep/domain/contracts/common'
import {
  ledgerEntrySchema,
  ledgerQuerySchema,
} from '@second-steep/domain/contracts/ledger'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { getMember } from '../http/guards'
import { listLedgerEntries } from './list-entries'

export function registerLedgerRoutes(app: App, context: ServerContext): void {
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
