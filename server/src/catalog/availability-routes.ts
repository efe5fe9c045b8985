import { idParamsSchema, idSchema } from '@second-steep/domain/contracts/common'
import { availabilitySchema } from '@second-steep/domain/contracts/staff/catalog-fields'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { setItemAvailability, setOptionAvailability } from './availability'
import { editCatalog } from './edit-catalog'

export function registerAvailabilityRoutes(
  app: App,
  context: ServerContext,
): void {
  app.put(
    '/staff/locations/:id/items/:itemId',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Mark an item as in stock or sold out at a location',
        params: idParamsSchema.extend({ itemId: idSchema }),
        body: availabilitySchema,
        response: { 200: availabilitySchema },
      },
    },
    async (request) => {
      const { params, body } = request
      await editCatalog(context, request, ({ transaction }) =>
        setItemAvailability(
          transaction,
          params.id,
          params.itemId,
          body.available,
        ),
      )
      return body
    },
  )

  app.put(
    '/staff/locations/:id/options/:optionId',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Mark an option as in stock or sold out at a location',
        params: idParamsSchema.extend({ optionId: idSchema }),
        body: availabilitySchema,
        response: { 200: availabilitySchema },
      },
    },
    async (request) => {
      const { params, body } = request
      await editCatalog(context, request, ({ transaction }) =>
        setOptionAvailability(
          transaction,
          params.id,
          params.optionId,
          body.available,
        ),
      )
      return body
    },
  )
}
