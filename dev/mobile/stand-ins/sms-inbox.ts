import { useSessionStore } from '@/stores/session.store'

import { subscribeToConsoleEvents } from '../console-events'
import { hideSystemBanner, showSystemBanner } from '../system-banner'

const CODE_BANNER_DURATION_MS = 60_000

/** Shows each sign-in code as an incoming text, until the sign-in succeeds. */
export function startSmsInbox() {
  subscribeToConsoleEvents((event) => {
    if (event.type !== 'sms') return
    showSystemBanner({
      icon: 'chatbubble',
      title: 'Messages',
      body: `${event.code} is your Second Steep code.`,
      durationMs: CODE_BANNER_DURATION_MS,
    })
  })
  useSessionStore.subscribe(hideSystemBanner)
}
