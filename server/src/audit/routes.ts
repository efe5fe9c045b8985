import { createPageSchema } from '@second-steep/domain/contracts/common'
import {
  auditEntrySchema,
  auditQuerySchema,
} from '@second-steep/domain/contracts/staff/audit-log'

import type { ServerContext } from '../context'
import { selectPage } from '../database/paging'
import type { App } from '../http/app'

export function registerAuditRoutes(
  app: App,
  { database }: ServerContext,
): void {
  app.get(
    '/staff/audit-log',
    {
      schema: {
        summary: 'List who changed money, coins, prices or staff accounts',
        querystring: auditQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    ({ query: { staffId, cursor } }) => {
      let query = database
        .selectFrom('auditEntries')
        .innerJoin('staffAccounts', 'staffAccounts.id', 'auditEntries.staffId')
        .select([
          'auditEntries.id',
          'name as staffName',
          'action',
          'summary',
          'auditEntries.createdAt',
        ])
      if (staffId) query = query.where('staffId', '=', staffId)
      return selectPage(query, 'auditEntries', cursor)
    },
  )
}
