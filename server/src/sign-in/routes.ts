import {
  codeRequestSchema,
  signInResultSchema,
  verifyRequestSchema,
} from '@second-steep/domain/contracts/auth'
import * as z from 'zod'

import { getMember } from '../access/guards'
import { revokeMemberSession } from '../access/member-sessions'
import { parseAllowedPhone } from '../accounts/allowed-phone'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { sendSignInCode } from './send-code'
import { signInMember } from './sign-in-member'

export function registerSignInRoutes(app: App, context: ServerContext): void {
  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Text a one-time code to a phone',
        body: codeRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const phone = parseAllowedPhone(request.body.phone, context.settings)
      await sendSignInCode(context, phone, request.ip)
      return reply.status(204).send()
    },
  )

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a one-time code for a session',
        body: verifyRequestSchema,
        response: { 200: signInResultSchema },
      },
    },
    async ({ body }) => {
      const phone = parseAllowedPhone(body.phone, context.settings)
      return signInMember(context, { ...body, phone })
    },
  )

  app.post(
    '/auth/sign-out',
    {
      schema: {
        summary: 'Revoke the session and drop its push token',
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { id, sessionTokenHash } = getMember(request)
      await revokeMemberSession(context.database, id, sessionTokenHash)
      return reply.status(204).send()
    },
  )
}
