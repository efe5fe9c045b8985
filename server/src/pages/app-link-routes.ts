import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { UNLISTED_PUBLIC_ROUTE } from '../http/route-options'

/** The iOS bundle identifier and Android package in mobile/app.config. */
const APP_ID = 'com.secondsteep.app'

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
    UNLISTED_PUBLIC_ROUTE,
    async () => ({
      applinks: { details: APPLE_TEAM_ID ? [iosApp] : [] },
    }),
  )
  app.get('/.well-known/assetlinks.json', UNLISTED_PUBLIC_ROUTE, async () =>
    ANDROID_CERT_FINGERPRINTS ? [androidApp] : [],
  )
}
