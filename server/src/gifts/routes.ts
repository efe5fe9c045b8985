import {
  createPageSchema,
  cursorQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '@second-steep/domain/contracts/common'
import {
  giftRequestSchema,
  giftSchema,
} from '@second-steep/domain/contracts/gift'
import { PAGE_SIZE } from '@second-steep/domain/limits'
import * as z from 'zod'

import { getMember } from '../access/guards'
import { parseAllowedPhone } from '../accounts/allowed-phone'
import type { ServerContext } from '../context'
import { selectPage } from '../database/paging'
import type { App } from '../http/app'
import { createNotFoundRefusal } from '../http/refusal'
import { selectGifts, toGift } from './gift-queries'
import { sendGift } from './send-gift'

export function registerGiftRoutes(app: App, context: ServerContext): void {
  const { database, settings, clock } = context
  const country = settings.CAFE_COUNTRY

  app.post(
    '/gifts',
    {
      schema: {
        summary: 'Gift coins to a phone number',
        headers: idempotencyHeadersSchema,
        body: giftRequestSchema,
        response: { 201: giftSchema },
      },
    },
    async (request, reply) => {
      const { id, name: senderName, phone: senderPhone } = getMember(request)
      const row = await sendGift(context, {
        fromUserId: id,
        toPhone: parseAllowedPhone(request.body.toPhone, settings),
        amount: request.body.amount,
        message: request.body.message || null,
        idempotencyKey: request.headers['idempotency-key'],
      })
      return reply
        .status(201)
        .send(toGift({ ...row, senderName, senderPhone }, id, country))
    },
  )

  app.get(
    '/gifts',
    {
      schema: {
        summary: 'List the gifts that the member sent and received',
        querystring: cursorQuerySchema,
        response: { 200: createPageSchema(giftSchema) },
      },
    },
    async (request) => {
      const { id } = getMember(request)
      const query = selectGifts(database).where((eb) =>
        eb.or({ fromUserId: id, toUserId: id }),
      )
      const page = await selectPage(query, 'gifts', request.query.cursor)
      return {
        ...page,
        items: page.items.map((row) => toGift(row, id, country)),
      }
    },
  )

  app.get(
    '/gifts/unseen',
    {
      schema: {
        summary: 'List the newest received gifts not yet marked as seen',
        response: { 200: z.array(giftSchema) },
      },
    },
    async (request) => {
      const { id } = getMember(request)
      const rows = await selectGifts(database)
        .where('toUserId', '=', id)
        .where('seenAt', 'is', null)
        .orderBy('gifts.createdAt', 'desc')
        .limit(PAGE_SIZE)
        .execute()
      return rows.map((row) => toGift(row, id, country))
    },
  )

  app.post(
    '/gifts/:id/seen',
    {
      schema: {
        summary: 'Mark a received gift as seen',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await database
        .updateTable('gifts')
        .set({ seenAt: clock.now() })
        .where('id', '=', request.params.id)
        .where('toUserId', '=', getMember(request).id)
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundRefusal('gift'))
      return reply.status(204).send()
    },
  )
}
