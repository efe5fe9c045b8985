import { idParamsSchema } from '@second-steep/domain/contracts/common'
import { staffLocationSchema } from '@second-steep/domain/contracts/staff/catalog'
import { optionalIdempotencyHeadersSchema } from '@second-steep/domain/contracts/staff/idempotency'
import {
  createLocationInputSchema,
  createLocationUpdateSchema,
} from '@second-steep/domain/contracts/staff/location-input'
import * as z from 'zod'

import { getStaff } from '../access/guards'
import { loadLocations } from '../catalog-cache/load-catalog'
import { toStaffLocation } from '../catalog-cache/snapshot'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { Refusal } from '../http/refusal'
import { addCatalogRecord, editCatalog } from './edit-catalog'
import { createLocation, hasSettingsChange, updateLocation } from './locations'
import { getRecordById } from './records'

export function registerLocationRoutes(app: App, context: ServerContext): void {
  const { database, clock, settings } = context

  app.get(
    '/staff/locations',
    {
      schema: {
        summary: 'List the locations, with archived ones',
        response: { 200: z.array(staffLocationSchema) },
      },
    },
    async () =>
      (await loadLocations(database)).map((row) =>
        toStaffLocation(row, clock.now()),
      ),
  )

  app.post(
    '/staff/locations',
    {
      schema: {
        summary: 'Add a location',
        headers: optionalIdempotencyHeadersSchema,
        body: createLocationInputSchema(settings.CAFE_COUNTRY),
        response: { 201: staffLocationSchema },
      },
    },
    async (request, reply) => {
      const row = await addCatalogRecord(
        context,
        request,
        createLocation,
        loadLocations,
      )
      return reply.status(201).send(toStaffLocation(row, clock.now()))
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
        const rows = await loadLocations(editor.transaction)
        return toStaffLocation(getRecordById(rows, params.id), clock.now())
      })
    },
  )
}
