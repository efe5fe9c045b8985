import {
  staffCredentialsSchema,
  type StaffSession,
  staffSessionSchema,
} from '@second-steep/domain/contracts/staff/account'
import * as z from 'zod'

import { hashSessionToken } from '../access/session-token'
import {
  findStaffByToken,
  renewStaffSession,
  type SignedInStaff,
  STAFF_COOKIE_NAME,
} from '../access/staff-sessions'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { DAY_MS } from '../time'
import { signInStaff } from './sign-in'

function toStaffSession(staff: SignedInStaff | undefined): StaffSession {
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
    maxAge: (context.settings.STAFF_SESSION_IDLE_DAYS * DAY_MS) / 1000,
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
      reply.setCookie(STAFF_COOKIE_NAME, token, cookieOptions)
      return toStaffSession(await findStaffByToken(context, token))
    },
  )

  app.get(
    '/staff/session',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get the signed-in staff account, and renew its session',
        response: { 200: staffSessionSchema },
      },
    },
    async (request, reply) => {
      reply.header('cache-control', 'no-store')
      const token = request.cookies[STAFF_COOKIE_NAME] ?? ''
      const staff = await findStaffByToken(context, token)
      if (staff) {
        await renewStaffSession(context, staff)
        reply.setCookie(STAFF_COOKIE_NAME, token, cookieOptions)
      }
      return toStaffSession(staff)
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
