import {
  staffCredentialsSchema,
  type StaffSession,
  staffSessionSchema,
} from '@second-steep/domain/contracts/staff/account'
import * as z from 'zod'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { hashSessionToken } from '../http/session-token'
import { findStaffByToken, STAFF_COOKIE_NAME } from './sessions'
import { signInStaff, STAFF_SESSION_LIFETIME_MS } from './sign-in'

async function getSession(
  context: ServerContext,
  token: string | undefined,
): Promise<StaffSession> {
  const staff = token ? await findStaffByToken(context, token) : undefined
  if (!staff) return { staff: null }
  const { id, name, email, role } = staff
  return { staff: { id, name, email, role, isDisabled: false } }
}

export function registerSessionRoutes(app: App, context: ServerContext): void {
  const cookieOptions = {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: context.settings.PUBLIC_URL.startsWith('https:'),
  } as const

  app.post(
    '/staff/session',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in as staff',
        body: staffCredentialsSchema,
        response: { 200: staffSessionSchema },
      },
    },
    async (request, reply) => {
      const token = await signInStaff(context, request.body, request.ip)
      reply.setCookie(STAFF_COOKIE_NAME, token, {
        ...cookieOptions,
        maxAge: STAFF_SESSION_LIFETIME_MS / 1000,
      })
      return getSession(context, token)
    },
  )

  app.get(
    '/staff/session',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get the signed-in staff account',
        response: { 200: staffSessionSchema },
      },
    },
    async (request, reply) => {
      reply.header('cache-control', 'no-store')
      return getSession(context, request.cookies[STAFF_COOKIE_NAME])
    },
  )

  app.delete(
    '/staff/session',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign out', response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      const token = request.cookies[STAFF_COOKIE_NAME] ?? ''
      await context.database
        .deleteFrom('staffSessions')
        .where('tokenHash', '=', hashSessionToken(token))
        .execute()
      return reply
        .clearCookie(STAFF_COOKIE_NAME, cookieOptions)
        .status(204)
        .send()
    },
  )
}
