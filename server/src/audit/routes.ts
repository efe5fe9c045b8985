import { createPageSchema } from '@second-steep/domain/contracts/common'
import {
  auditEntrySchema,
  auditQuerySchema,
} from '@second-steep/domain/contracts/staff/audit-log'

import { getMemberLabel } from '../accounts/users'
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
    async ({ query: { staffId, cursor } }) => {
      let query = database
        .selectFrom('auditEntries')
        .innerJoin('staffAccounts', 'staffAccounts.id', 'auditEntries.staffId')
        .leftJoin('users', 'users.id', 'auditEntries.subjectId')
        .select(['users.id as memberId', 'users.name', 'users.phone'])
        .select([
          'auditEntries.id',
          'staffAccounts.name as staffName',
          'action',
          'summary',
          'auditEntries.createdAt',
        ])
      if (staffId) query = query.where('staffId', '=', staffId)
      const page = await selectPage(query, 'auditEntries', cursor)
      const items = page.items.map((entry) => ({
        ...entry,
        // Joined, not stored in `summary`, so deleting an account removes it.
        memberName: entry.memberId && getMemberLabel(entry),
        createdAt: entry.createdAt.toISOString(),
      }))
      return { ...page, items }
    },
  )
}
