import { idParamsSchema } from '@second-steep/domain/contracts/common'
import {
  newStaffAccountSchema,
  passwordResetSchema,
  staffAccountSchema,
  staffAccountUpdateSchema,
} from '@second-steep/domain/contracts/staff/account'
import { optionalIdempotencyHeadersSchema } from '@second-steep/domain/contracts/staff/idempotency'
import * as z from 'zod'

import { getStaff } from '../access/guards'
import { recordAuditEntry } from '../audit/record-entry'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { createRecordOnce } from './create-record-once'
import {
  createStaffAccount,
  getStaffAccount,
  listStaffAccounts,
  resetStaffPassword,
  updateStaffAccount,
} from './staff-accounts'

export function registerAccountRoutes(app: App, context: ServerContext): void {
  const { database, clock } = context

  app.get(
    '/staff/accounts',
    {
      schema: {
        summary: 'List staff accounts',
        response: { 200: z.array(staffAccountSchema) },
      },
    },
    () => listStaffAccounts(database),
  )

  app.post(
    '/staff/accounts',
    {
      schema: {
        summary: 'Add a staff account',
        headers: optionalIdempotencyHeadersSchema,
        body: newStaffAccountSchema,
        response: { 201: staffAccountSchema },
      },
    },
    (request, reply) =>
      database.transaction().execute(async (transaction) => {
        const id = await createRecordOnce(transaction, request, async () => {
          const now = clock.now()
          const account = await createStaffAccount(
            transaction,
            request.body,
            now,
          )
          const entry = {
            staffId: getStaff(request).id,
            action: 'staff.create',
            subjectId: account.id,
            summary: `Added ${account.name} as ${account.role}`,
          }
          await recordAuditEntry(transaction, entry, now)
          return account.id
        })
        reply.status(201)
        return getStaffAccount(transaction, id)
      }),
  )

  app.patch(
    '/staff/accounts/:id',
    {
      schema: {
        summary: 'Change the role of a staff account, or disable or enable it',
        params: idParamsSchema,
        body: staffAccountUpdateSchema,
        response: { 200: staffAccountSchema },
      },
    },
    (request) =>
      updateStaffAccount(
        context,
        getStaff(request),
        request.params.id,
        request.body,
      ),
  )

  app.put(
    '/staff/accounts/:id/password',
    {
      schema: {
        summary: "Reset a password and end the account's other sessions",
        params: idParamsSchema,
        body: passwordResetSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await resetStaffPassword(
        context,
        getStaff(request),
        request.params.id,
        request.body.password,
      )
      return reply.status(204).send()
    },
  )
}
