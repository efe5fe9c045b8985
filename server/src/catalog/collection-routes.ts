import { idParamsSchema } from '@second-steep/domain/contracts/common'
import { sortOrderSchema } from '@second-steep/domain/contracts/staff/catalog-fields'
import * as z from 'zod'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { type CatalogEditor, editCatalog } from './edit-catalog'
import { setLocationArchived } from './location-archive'
import { type ArchivableTable, reorderRecords, setArchived } from './records'

const MENU_COLLECTIONS: { path: string; table: ArchivableTable }[] = [
  { path: '/staff/categories', table: 'categories' },
  { path: '/staff/items', table: 'menuItems' },
  { path: '/staff/modifier-groups', table: 'modifierGroups' },
]

const NO_CONTENT = { 204: z.undefined() }

function registerSortOrderRoute(
  app: App,
  context: ServerContext,
  path: string,
  table: ArchivableTable,
): void {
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
}

function registerArchiveRoutes(
  app: App,
  context: ServerContext,
  path: string,
  setRecordArchived: (
    editor: CatalogEditor,
    id: string,
    isArchived: boolean,
  ) => Promise<void>,
): void {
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
      await editCatalog(context, request, (editor) =>
        setRecordArchived(editor, request.params.id, true),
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
      await editCatalog(context, request, (editor) =>
        setRecordArchived(editor, request.params.id, false),
      )
      return reply.status(204).send()
    },
  )
}

export function registerCollectionRoutes(
  app: App,
  context: ServerContext,
): void {
  for (const { path, table } of MENU_COLLECTIONS) {
    registerSortOrderRoute(app, context, path, table)
    registerArchiveRoutes(app, context, path, (editor, id, isArchived) =>
      setArchived(editor.transaction, table, id, isArchived),
    )
  }
  registerArchiveRoutes(app, context, '/staff/locations', setLocationArchived)
}
