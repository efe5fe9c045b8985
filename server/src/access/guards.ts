import type { FastifyRequest } from 'fastify'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { Refusal } from '../http/refusal'
import { findMemberByToken, type SignedInMember } from './member-sessions'
import {
  findStaffByToken,
  type SignedInStaff,
  STAFF_COOKIE_NAME,
} from './staff-sessions'

type Access = 'public' | 'member' | 'barista' | 'owner'

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access
  }
  interface FastifyRequest {
    member: SignedInMember | undefined
    staff: SignedInStaff | undefined
  }
}

/** A route that declares no `access` gets the strictest level for its path. */
export function getRouteAccess(
  url: string,
  config: { access?: Access } = {},
): Access {
  return config.access ?? (url.startsWith('/staff/') ? 'owner' : 'member')
}

export function getMember(
  request: Pick<FastifyRequest, 'member'>,
): SignedInMember {
  if (!request.member) throw new Refusal('notSignedIn', 'Sign in to continue.')
  return request.member
}

export function getStaff(
  request: Pick<FastifyRequest, 'staff'>,
): SignedInStaff {
  if (!request.staff) {
    throw new Refusal(
      'notSignedIn',
      'Sign in with a staff account to continue.',
    )
  }
  return request.staff
}

async function authenticateMember(
  context: ServerContext,
  request: FastifyRequest,
) {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1]
  if (token) request.member = await findMemberByToken(context, token)
  return getMember(request)
}

async function authenticateStaff(
  context: ServerContext,
  request: FastifyRequest,
) {
  const token = request.cookies[STAFF_COOKIE_NAME]
  if (token) request.staff = await findStaffByToken(context, token)
  return getStaff(request)
}

/** Checks each route's access level before its body is read or validated. */
export function registerGuards(app: App, context: ServerContext): void {
  app.decorateRequest('member')
  app.decorateRequest('staff')
  app.addHook('onRequest', async (request, reply) => {
    const { url, config } = request.routeOptions
    const access = url ? getRouteAccess(url, config) : 'public'
    if (access === 'public') return

    reply.header('cache-control', 'no-store')
    if (access === 'member') {
      await authenticateMember(context, request)
      return
    }
    const staff = await authenticateStaff(context, request)
    if (access === 'owner' && staff.role !== 'owner') {
      throw new Refusal('wrongRole', 'Only an owner can do that.')
    }
  })
}
