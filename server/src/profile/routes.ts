import {
  userSchema,
  userUpdateSchema,
} from '@second-steep/domain/contracts/user'
import * as z from 'zod'

import { getMember } from '../access/guards'
import { toUser } from '../accounts/users'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { deleteAccount } from './delete-account'
import { updateProfile } from './update-profile'

export function registerProfileRoutes(
  app: App,
  { database, clock }: ServerContext,
): void {
  app.get(
    '/me',
    {
      schema: {
        summary: 'Get the signed-in member',
        response: { 200: userSchema },
      },
    },
    async (request) => toUser(getMember(request)),
  )

  app.patch(
    '/me',
    {
      schema: {
        summary: "Update the member's name, push token or notification setting",
        body: userUpdateSchema,
        response: { 200: userSchema },
      },
    },
    async (request) =>
      toUser(await updateProfile(database, getMember(request), request.body)),
  )

  app.delete(
    '/me',
    {
      schema: {
        summary: "Delete the member's account",
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await database
        .transaction()
        .execute((transaction) =>
          deleteAccount(transaction, getMember(request), clock.now()),
        )
      return reply.status(204).send()
    },
  )
}
