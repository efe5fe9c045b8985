import { randomUUID } from 'expo-crypto'
import { createURL } from 'expo-linking'
import { openAuthSessionAsync } from 'expo-web-browser'

import type { CardEntry } from '@/services/card-entry'

/**
 * Opens the processor's page at `pageUrl` in the system browser. The page
 * redirects to `returnUrl` with the same `state`, and a `token` unless cancelled.
 */
export function createHostedCardEntry(pageUrl: string): CardEntry {
  return {
    // Both systems' browsers offer their wallet to the page.
    isWalletAvailable: async () => true,

    async requestToken({ method, amountCents }) {
      const returnUrl = createURL('card-entry')
      const state = randomUUID()
      const url = new URL(pageUrl)
      url.searchParams.set('method', method)
      url.searchParams.set('amountCents', String(amountCents))
      url.searchParams.set('returnUrl', returnUrl)
      url.searchParams.set('state', state)

      const result = await openAuthSessionAsync(url.href, returnUrl, {
        preferEphemeralSession: true,
      })
      if (result.type !== 'success') return null

      // Any app can open returnUrl, so `state` ties the token to this request.
      const { searchParams } = new URL(result.url)
      if (searchParams.get('state') !== state) {
        throw new Error(
          'The card entry redirect has an unexpected state parameter',
        )
      }
      return searchParams.get('token') || null
    },
  }
}
