import { idParamsSchema } from '@second-steep/domain/contracts/common'
import {
  staffCategorySchema,
  staffItemSchema,
  staffMenuSchema,
  staffModifierGroupSchema,
  staffRewardSchema,
} from '@second-steep/domain/contracts/staff/catalog'
import { optionalIdempotencyHeadersSchema } from '@second-steep/domain/contracts/staff/idempotency'
import {
  categoryInputSchema,
  itemInputSchema,
  itemUpdateSchema,
  modifierGroupInputSchema,
  rewardUpdateSchema,
} from '@second-steep/domain/contracts/staff/menu-input'

import {
  loadCategories,
  loadItems,
  loadModifierGroups,
  loadRewards,
} from '../catalog-cache/load-catalog'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { createCategory, renameCategory } from './categories'
import { addCatalogRecord, editCatalog } from './edit-catalog'
import { createItem, updateItem } from './items'
import { createModifierGroup, updateModifierGroup } from './modifier-groups'
import { getRecordById } from './records'
import { updateRewardCost } from './reward-costs'

function registerCategoryRoutes(app: App, context: ServerContext): void {
  app.post(
    '/staff/categories',
    {
      schema: {
        summary: 'Add a category',
        headers: optionalIdempotencyHeadersSchema,
        body: categoryInputSchema,
        response: { 201: staffCategorySchema },
      },
    },
    async (request, reply) => {
      const category = await addCatalogRecord(
        context,
        request,
        ({ transaction }, { name }) => createCategory(transaction, name),
        loadCategories,
      )
      return reply.status(201).send(category)
    },
  )

  app.put(
    '/staff/categories/:id',
    {
      schema: {
        summary: 'Rename a category',
        params: idParamsSchema,
        body: categoryInputSchema,
        response: { 200: staffCategorySchema },
      },
    },
    (request) =>
      editCatalog(context, request, async ({ transaction }) => {
        const { id } = request.params
        await renameCategory(transaction, id, request.body)
        return getRecordById(await loadCategories(transaction), id)
      }),
  )
}

function registerItemRoutes(app: App, context: ServerContext): void {
  app.post(
    '/staff/items',
    {
      schema: {
        summary: 'Add an item',
        headers: optionalIdempotencyHeadersSchema,
        body: itemInputSchema,
        response: { 201: staffItemSchema },
      },
    },
    async (request, reply) => {
      const item = await addCatalogRecord(
        context,
        request,
        createItem,
        loadItems,
      )
      return reply.status(201).send(item)
    },
  )

  app.patch(
    '/staff/items/:id',
    {
      schema: {
        summary: 'Edit an item',
        params: idParamsSchema,
        body: itemUpdateSchema,
        response: { 200: staffItemSchema },
      },
    },
    (request) =>
      editCatalog(context, request, async (editor) => {
        const { id } = request.params
        await updateItem(editor, id, request.body)
        return getRecordById(await loadItems(editor.transaction, id), id)
      }),
  )
}

function registerModifierGroupRoutes(app: App, context: ServerContext): void {
  app.post(
    '/staff/modifier-groups',
    {
      schema: {
        summary: 'Add a modifier group',
        headers: optionalIdempotencyHeadersSchema,
        body: modifierGroupInputSchema,
        response: { 201: staffModifierGroupSchema },
      },
    },
    async (request, reply) => {
      const group = await addCatalogRecord(
        context,
        request,
        createModifierGroup,
        loadModifierGroups,
      )
      return reply.status(201).send(group)
    },
  )

  app.put(
    '/staff/modifier-groups/:id',
    {
      schema: {
        summary: 'Edit a modifier group and its options',
        params: idParamsSchema,
        body: modifierGroupInputSchema,
        response: { 200: staffModifierGroupSchema },
      },
    },
    (request) =>
      editCatalog(context, request, async (editor) => {
        const { id } = request.params
        await updateModifierGroup(editor, id, request.body)
        return getRecordById(await loadModifierGroups(editor.transaction), id)
      }),
  )
}

export function registerMenuRoutes(app: App, context: ServerContext): void {
  app.get(
    '/staff/menu',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Get the menu of all locations, with archived records',
        response: { 200: staffMenuSchema },
      },
    },
    async () => (await context.catalog.getSnapshot()).staffMenu,
  )

  app.put(
    '/staff/rewards/:id',
    {
      schema: {
        summary: "Set a reward's cost",
        params: idParamsSchema,
        body: rewardUpdateSchema,
        response: { 200: staffRewardSchema },
      },
    },
    (request) =>
      editCatalog(context, request, async (editor) => {
        const { id } = request.params
        await updateRewardCost(editor, id, request.body)
        return getRecordById(await loadRewards(editor.transaction), id)
      }),
  )

  registerCategoryRoutes(app, context)
  registerItemRoutes(app, context)
  registerModifierGroupRoutes(app, context)
}
