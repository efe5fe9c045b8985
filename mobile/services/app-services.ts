import type { CardEntry } from './card-entry'
import type { CrashReporter } from './crash-reporter'
import type { LinkOpener } from './link-opener'
import type { PushChannel } from './push-channel'
import type { ScreenBrightness } from './screen-brightness'
import type { ShareSheet } from './share-sheet'
import type { TokenStore } from './token-store'

/** Everything an entry point hands to `createApp`. */
export interface AppServices {
  apiUrl: string
  tokenStore: TokenStore
  /** Holds the token of a signed-out session until the server revokes it. */
  unrevokedTokenStore: TokenStore
  pushChannel: PushChannel
  cardEntry: CardEntry
  screenBrightness: ScreenBrightness
  shareSheet: ShareSheet
  linkOpener: LinkOpener
  crashReporter: CrashReporter
}
