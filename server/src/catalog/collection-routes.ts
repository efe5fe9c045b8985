import { idParamsSchema } from '@second-steep/domain/contracts/common'
import { sortOrderSchema } from '@second-steep/domain/contracts/staff/catalog-fields'
import * as z from 'zod'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { editCatalog } from './edit-catalog'
import { type ArchivableTable, reorderRecords, setArchived } from './records'

const COLLECTIONS: { path: string; table: ArchivableTable }[] = [
  { path: '/staff/categories', table: 'categories' },
  { path: '/staff/items', table: 'menuItems' },
  { path: '/staff/modifier-groups', table: 'modifierGroups' },
]

const NO_CONTENT = { 204: z.undefined() }

/** Registers reorder, archive and restore, which all COLLECTIONS share. */
export function registerCollectionRoutes(
  app: App,
  context: ServerContext,
): void {
  for (const { path, table } of COLLECTIONS) {
    app.put(
      `${path}/sort-order`,
      {
        schema: {
          summary: 'Set the display order',
          body: sortOrderSchema,
          response: NO_CONTENT,
        },
      },
      async (request, reply) => {
        await editCatalog(context, request, ({ transaction }) =>
          reorderRecords(transaction, table, request.body.ids),
        )
        return reply.status(204).send()
      },
    )

    app.delete(
      `${path}/:id`,
      {
        schema: {
          summary: 'Archive, which hides it from customers',
          params: idParamsSchema,
          response: NO_CONTENT,
        },
      },
      async (request, reply) => {
        await editCatalog(context, request, ({ transaction }) =>
          setArchived(transaction, table, request.params.id, true),
        )
        return reply.status(204).send()
      },
    )

    app.post(
      `${path}/:id/restore`,
      {
        schema: {
          summary: 'Restore from the archive',
          params: idParamsSchema,
          response: NO_CONTENT,
        },
      },
      async (request, reply) => {
        await editCatalog(context, request, ({ transaction }) =>
          setArchived(transaction, table, request.params.id, false),
        )
        return reply.status(204).send()
      },
    )
  }
}
