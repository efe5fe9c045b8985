import { idParamsSchema } from '@second-steep/domain/contracts/common'
import { savedCardSchema } from '@second-steep/domain/contracts/saved-card'
import * as z from 'zod'

import { getMember } from '../access/guards'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { createNotFoundRefusal } from '../http/refusal'
import { deleteSavedCards, listSavedCards } from './saved-cards'

export function registerSavedCardRoutes(
  app: App,
  context: ServerContext,
): void {
  app.get(
    '/me/cards',
    {
      schema: {
        summary: "List the member's saved cards, newest first",
        response: { 200: z.array(savedCardSchema) },
      },
    },
    (request) => listSavedCards(context, getMember(request).id),
  )

  app.delete(
    '/me/cards/:id',
    {
      schema: {
        summary: 'Delete a saved card',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const filter = { userId: getMember(request).id, id: request.params.id }
      const deletedCount = await context.database
        .transaction()
        .execute((transaction) => deleteSavedCards(transaction, filter))
      if (deletedCount === 0) {
        throw createNotFoundRefusal('card')
      }
      return reply.status(204).send()
    },
  )
}
