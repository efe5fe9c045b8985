import { readFile } from 'node:fs/promises'

import { BRAND_MARK_SVG } from '@second-steep/domain/brand-mark'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { findReferrer } from '../referrals/apply-referral-code'
import { DELETION_PAGE } from './deletion-page'
import { buildInvitePage, UNKNOWN_INVITE_PAGE } from './invite-page'
import { PRIVACY_PAGE } from './privacy-page'
import { renderPage } from './render-page'
import { FONTS, STYLESHEET } from './stylesheet'

/** The iOS bundle identifier and Android package in mobile/app.config. */
const APP_ID = 'com.secondsteep.app'

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8'
const ROUTE_OPTIONS = {
  config: { access: 'public' },
  schema: { hide: true },
} as const

export function registerPageRoutes(app: App, context: ServerContext): void {
  app.get('/invite/*', ROUTE_OPTIONS, async (request, reply) => {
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

  app.get('/privacy', ROUTE_OPTIONS, async (_request, reply) =>
    reply.type(HTML_CONTENT_TYPE).send(await renderPage(context, PRIVACY_PAGE)),
  )

  app.get('/delete-account', ROUTE_OPTIONS, async (_request, reply) =>
    reply
      .type(HTML_CONTENT_TYPE)
      .send(await renderPage(context, DELETION_PAGE)),
  )
}

export async function registerPageAssetRoutes(app: App): Promise<void> {
  function serveAsset(
    fileName: string,
    contentType: string,
    content: string | Buffer,
  ) {
    app.get(`/page-assets/${fileName}`, ROUTE_OPTIONS, (_request, reply) =>
      reply
        .type(contentType)
        .header('cache-control', 'public, max-age=3600')
        .send(content),
    )
  }

  serveAsset('style.css', 'text/css; charset=utf-8', STYLESHEET)
  serveAsset('mark.svg', 'image/svg+xml', BRAND_MARK_SVG)
  for (const { weight, path } of FONTS) {
    serveAsset(`font-${weight}.woff2`, 'font/woff2', await readFile(path))
  }
}

/** A platform whose setting is unset gets a valid file that lists no app. */
export function registerAppLinkRoutes(
  app: App,
  { settings }: ServerContext,
): void {
  const { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings
  const iosApp = {
    appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
    components: [{ '/': '/invite/*' }],
  }
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    },
  }

  app.get(
    '/.well-known/apple-app-site-association',
    ROUTE_OPTIONS,
    async () => ({
      applinks: { details: APPLE_TEAM_ID ? [iosApp] : [] },
    }),
  )
  app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, async () =>
    ANDROID_CERT_FINGERPRINTS ? [androidApp] : [],
  )
}
