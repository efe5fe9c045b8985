import { idParamsSchema } from '@second-steep/domain/contracts/common'
import {
  adjustmentSchema,
  counterMemberSchema,
  memberLookupSchema,
  tillCreditSchema,
  tillPurchaseSchema,
} from '@second-steep/domain/contracts/staff/counter'
import { optionalIdempotencyHeadersSchema } from '@second-steep/domain/contracts/staff/idempotency'

import { getStaff } from '../access/guards'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { createRecordOnce } from '../staff/create-record-once'
import { adjustCoins } from './adjustments'
import { findMemberId, getCounterMember } from './member-queries'
import { creditTillPurchase } from './till-purchases'

export function registerCounterRoutes(app: App, context: ServerContext): void {
  app.get(
    '/staff/member-lookup',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Find a member by member code or phone number',
        querystring: memberLookupSchema,
        response: { 200: counterMemberSchema },
      },
    },
    async ({ query }) =>
      getCounterMember(context, await findMemberId(context, query.text)),
  )

  app.get(
    '/staff/members/:id',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Get a member with their open orders',
        params: idParamsSchema,
        response: { 200: counterMemberSchema },
      },
    },
    ({ params }) => getCounterMember(context, params.id),
  )

  app.post(
    '/staff/members/:id/purchases',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Credit the coins of a till purchase',
        params: idParamsSchema,
        body: tillPurchaseSchema,
        response: { 201: tillCreditSchema },
      },
    },
    async (request, reply) => {
      const credit = await creditTillPurchase(context, {
        ...request.body,
        userId: request.params.id,
        staffId: getStaff(request).id,
      })
      return reply.status(201).send(credit)
    },
  )

  app.post(
    '/staff/members/:id/adjustments',
    {
      schema: {
        summary: "Adjust a member's coin balance",
        headers: optionalIdempotencyHeadersSchema,
        params: idParamsSchema,
        body: adjustmentSchema,
        response: { 201: counterMemberSchema },
      },
    },
    async (request, reply) => {
      const userId = request.params.id
      const adjustment = {
        ...request.body,
        userId,
        staffId: getStaff(request).id,
      }
      await context.database.transaction().execute((transaction) =>
        createRecordOnce(transaction, request, async () => {
          await adjustCoins(transaction, adjustment, context.clock.now())
          return userId
        }),
      )
      return reply.status(201).send(await getCounterMember(context, userId))
    },
  )
}
