import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { UNLISTED_PUBLIC_ROUTE } from '../http/route-options'
import { findReferrer } from '../referrals/apply-referral-code'
import { DELETION_PAGE } from './deletion-page'
import { buildInvitePage, UNKNOWN_INVITE_PAGE } from './invite-page'
import { PRIVACY_PAGE } from './privacy-page'
import { renderPage } from './render-page'

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8'

export function registerPageRoutes(app: App, context: ServerContext): void {
  app.get('/invite/*', UNLISTED_PUBLIC_ROUTE, async (request, reply) => {
    const referrer = await findReferrer(context.database, request.url)
    const page = referrer
      ? buildInvitePage(referrer.referralCode)
      : UNKNOWN_INVITE_PAGE
    return reply
      .status(referrer ? 200 : 404)
      .type(HTML_CONTENT_TYPE)
      .header('x-robots-tag', 'noindex')
      .send(await renderPage(context, page))
  })

  app.get('/privacy', UNLISTED_PUBLIC_ROUTE, async (_request, reply) =>
    reply.type(HTML_CONTENT_TYPE).send(await renderPage(context, PRIVACY_PAGE)),
  )

  app.get('/delete-account', UNLISTED_PUBLIC_ROUTE, async (_request, reply) =>
    reply
      .type(HTML_CONTENT_TYPE)
      .send(await renderPage(context, DELETION_PAGE)),
  )
}
