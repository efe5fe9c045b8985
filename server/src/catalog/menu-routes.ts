import { idParamsSchema } from '@second-steep/domain/contracts/common'
import {
  staffCategorySchema,
  staffItemSchema,
  staffMenuSchema,
  staffModifierGroupSchema,
  staffRewardSchema,
} from '@second-steep/domain/contracts/staff/catalog'
import {
  categoryInputSchema,
  itemInputSchema,
  itemUpdateSchema,
  modifierGroupInputSchema,
  rewardUpdateSchema,
} from '@second-steep/domain/contracts/staff/menu-input'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { createCategory, renameCategory } from './categories'
import { editCatalog } from './edit-catalog'
import { createItem, updateItem } from './items'
import { createModifierGroup, updateModifierGroup } from './modifier-groups'
import { getRecordById } from './records'
import { updateRewardCost } from './reward-costs'

async function getStaffMenu({ catalog }: ServerContext) {
  return (await catalog.getSnapshot()).staffMenu
}

function registerCategoryRoutes(app: App, context: ServerContext): void {
  app.post(
    '/staff/categories',
    {
      schema: {
        summary: 'Add a category',
        body: categoryInputSchema,
        response: { 201: staffCategorySchema },
      },
    },
    async (request, reply) => {
      const id = await editCatalog(context, request, ({ transaction }) =>
        createCategory(transaction, request.body.name),
      )
      const { categories } = await getStaffMenu(context)
      return reply.status(201).send(getRecordById(categories, id))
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
    async (request) => {
      const { id } = request.params
      await editCatalog(context, request, ({ transaction }) =>
        renameCategory(transaction, id, request.body),
      )
      return getRecordById((await getStaffMenu(context)).categories, id)
    },
  )
}

function registerItemRoutes(app: App, context: ServerContext): void {
  app.post(
    '/staff/items',
    {
      schema: {
        summary: 'Add an item',
        body: itemInputSchema,
        response: { 201: staffItemSchema },
      },
    },
    async (request, reply) => {
      const id = await editCatalog(context, request, (editor) =>
        createItem(editor, request.body),
      )
      const { items } = await getStaffMenu(context)
      return reply.status(201).send(getRecordById(items, id))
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
    async (request) => {
      const { id } = request.params
      await editCatalog(context, request, (editor) =>
        updateItem(editor, id, request.body),
      )
      return getRecordById((await getStaffMenu(context)).items, id)
    },
  )
}

function registerModifierGroupRoutes(app: App, context: ServerContext): void {
  app.post(
    '/staff/modifier-groups',
    {
      schema: {
        summary: 'Add a modifier group',
        body: modifierGroupInputSchema,
        response: { 201: staffModifierGroupSchema },
      },
    },
    async (request, reply) => {
      const id = await editCatalog(context, request, (editor) =>
        createModifierGroup(editor, request.body),
      )
      const { modifierGroups } = await getStaffMenu(context)
      return reply.status(201).send(getRecordById(modifierGroups, id))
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
    async (request) => {
      const { id } = request.params
      await editCatalog(context, request, (editor) =>
        updateModifierGroup(editor, id, request.body),
      )
      return getRecordById((await getStaffMenu(context)).modifierGroups, id)
    },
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
    () => getStaffMenu(context),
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
    async (request) => {
      const { id } = request.params
      await editCatalog(context, request, (editor) =>
        updateRewardCost(editor, id, request.body),
      )
      return getRecordById((await getStaffMenu(context)).rewards, id)
    },
  )

  registerCategoryRoutes(app, context)
  registerItemRoutes(app, context)
  registerModifierGroupRoutes(app, context)
}
