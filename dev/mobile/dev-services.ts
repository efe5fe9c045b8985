import type { AppServices } from '@/services/app-services'

import { apiUrl } from './dev-urls'
import { cardEntry } from './stand-ins/card-entry'
import { pushChannel } from './stand-ins/push-channel'
import {
  crashReporter,
  linkOpener,
  screenBrightness,
  shareSheet,
} from './stand-ins/system-services'
import { createTokenStore } from './stand-ins/token-store'

export const devServices: AppServices = {
  apiUrl,
  tokenStore: createTokenStore('session-token'),
  unrevokedTokenStore: createTokenStore('unrevoked-token'),
  pushChannel,
  cardEntry,
  screenBrightness,
  shareSheet,
  linkOpener,
  crashReporter,
}
