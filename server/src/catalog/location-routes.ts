import { idParamsSchema } from '@second-steep/domain/contracts/common'
import { staffLocationSchema } from '@second-steep/domain/contracts/staff/catalog'
import {
  createLocationInputSchema,
  createLocationUpdateSchema,
} from '@second-steep/domain/contracts/staff/location-input'
import * as z from 'zod'

import { getStaff } from '../access/guards'
import { loadLocations } from '../catalog-cache/load-catalog'
import { listLocations, toStaffLocation } from '../catalog-cache/snapshot'
import type { ServerContext } from '../context'
import type { Transaction } from '../database/database'
import type { App } from '../http/app'
import { Refusal } from '../http/refusal'
import { editCatalog } from './edit-catalog'
import { createLocation, hasSettingsChange, updateLocation } from './locations'
import { getRecordById } from './records'

export function registerLocationRoutes(app: App, context: ServerContext): void {
  const { catalog, clock, settings } = context

  async function loadLocation(transaction: Transaction, id: string) {
    const row = getRecordById(await loadLocations(transaction), id)
    return toStaffLocation(row, clock.now())
  }

  app.get(
    '/staff/locations',
    {
      schema: {
        summary: 'List the locations with their versions',
        response: { 200: z.array(staffLocationSchema) },
      },
    },
    async () => listLocations(await catalog.getSnapshot(), clock.now()),
  )

  app.post(
    '/staff/locations',
    {
      schema: {
        summary: 'Add a location',
        body: createLocationInputSchema(settings.CAFE_COUNTRY),
        response: { 201: staffLocationSchema },
      },
    },
    async (request, reply) => {
      const location = await editCatalog(context, request, async (editor) => {
        const id = await createLocation(editor, request.body)
        return loadLocation(editor.transaction, id)
      })
      return reply.status(201).send(location)
    },
  )

  app.patch(
    '/staff/locations/:id',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Edit a location; a barista may set only `accepting`',
        params: idParamsSchema,
        body: createLocationUpdateSchema(settings.CAFE_COUNTRY),
        response: { 200: staffLocationSchema },
      },
    },
    async (request) => {
      const { params, body } = request
      if (hasSettingsChange(body) && getStaff(request).role !== 'owner') {
        throw new Refusal(
          'wrongRole',
          "Only an owner can change a location's settings.",
        )
      }
      return editCatalog(context, request, async (editor) => {
        await updateLocation(editor, params.id, body)
        return loadLocation(editor.transaction, params.id)
      })
    },
  )
}
