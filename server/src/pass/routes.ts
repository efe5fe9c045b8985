import { passLinkSchema } from '@second-steep/domain/contracts/pass'
import type { FastifyReply } from 'fastify'
import * as z from 'zod'

import { getMember } from '../access/guards'
import { selectMembers } from '../accounts/users'
import type { ServerContext } from '../context'
import type { MemberRow } from '../database/tables/accounts'
import type { App } from '../http/app'
import { Refusal } from '../http/refusal'
import { addMilliseconds, MINUTE_MS } from '../time'
import { buildPassDefinition } from './pass-definition'
import { readPassIssuer } from './pass-issuer'
import { createPassSigner } from './pass-signer'
import { createPassTicket, verifyPassTicket } from './pass-ticket'

const LINK_LIFETIME_MS = 5 * MINUTE_MS

async function findTicketOwner(
  { database, settings, clock }: ServerContext,
  ticket: string,
) {
  const userId = verifyPassTicket(settings, ticket, clock.now())
  if (!userId) return undefined
  return selectMembers(database).where('id', '=', userId).executeTakeFirst()
}

export function registerPassRoutes(app: App, context: ServerContext): void {
  const { settings, clock } = context
  const issuer = readPassIssuer(settings)
  const signer = issuer && createPassSigner(issuer)

  function requireSigner() {
    if (signer) return signer
    throw new Refusal(
      'passUnavailable',
      "Wallet cards aren't available right now. Show the barcode in the app instead.",
    )
  }

  async function sendPass(reply: FastifyReply, member: MemberRow) {
    const signPass = requireSigner()
    const pass = await signPass(await buildPassDefinition(context, member))
    return reply
      .type('application/vnd.apple.pkpass')
      .header(
        'content-disposition',
        'attachment; filename="second-steep.pkpass"',
      )
      .header('cache-control', 'no-store')
      .send(pass)
  }

  app.get(
    '/me/pass',
    { schema: { summary: "Download the member's signed .pkpass file" } },
    (request, reply) => sendPass(reply, getMember(request)),
  )

  app.post(
    '/me/pass-link',
    {
      schema: {
        summary: "Create a short-lived link to the member's pass",
        response: { 200: passLinkSchema },
      },
    },
    async (request) => {
      requireSigner()
      const expiresAt = addMilliseconds(clock.now(), LINK_LIFETIME_MS)
      const ticket = createPassTicket(
        settings,
        getMember(request).id,
        expiresAt,
      )
      return {
        url: `${settings.PUBLIC_URL}/passes/${ticket}`,
        expiresAt: expiresAt.toISOString(),
      }
    },
  )

  app.get(
    '/passes/:ticket',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Download the .pkpass file that a pass link names',
        params: z.object({ ticket: z.string() }),
      },
    },
    async (request, reply) => {
      const member = await findTicketOwner(context, request.params.ticket)
      if (!member) {
        throw new Refusal(
          'notFound',
          'That link has expired. Choose Add to Wallet in the app again.',
        )
      }
      return sendPass(reply, member)
    },
  )
}
