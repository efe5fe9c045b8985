import { test as base, expect } from '@playwright/test'

import { STAFF_LOGINS } from '../../../dev/demo/logins'
import { collectConsoleErrors } from './console-errors'
import { startDemoCafe } from './demo-cafe'

export { expect }

const TOKEN_KEY = 'second-steep.dev.session-token'

async function connectAppToCafe(context, { apiUrl, consoleUrl }) {
  await context.addInitScript(
    (urls) => {
      globalThis.secondSteepDevUrls = urls
    },
    { apiUrl, consoleUrl },
  )
  if (process.env.RUNNING_APP_URL) {
    // Without this, saving a source file reloads the page during a test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => undefined)
  }
}

/** Stores the token once, so that a sign-out survives a later reload. */
function storeSessionToken(page, token) {
  return page.addInitScript(
    ([key, value]) => {
      if (sessionStorage.getItem(value)) return
      sessionStorage.setItem(value, 'stored')
      localStorage.setItem(key, value)
    },
    [TOKEN_KEY, token],
  )
}

export const test = base.extend({
  baseURL: ({}, provide) => provide(process.env.TEST_APP_URL),

  /** A server and a demo database for this test alone. */
  async cafe({}, provide) {
    const cafe = await startDemoCafe()
    await provide(cafe)
    await cafe.close()
  },

  /** Fails the test if any page logs an error. */
  async consoleErrors({}, provide) {
    const errors = []
    await provide(errors)
    expect(errors).toEqual([])
  },

  async context({ cafe, consoleErrors, context }, provide) {
    collectConsoleErrors(context, consoleErrors)
    await connectAppToCafe(context, cafe)
    await provide(context)
  },

  /** Opens the app in `page` at `path`, signed in if `member` is given. */
  async openApp({ page }, provide) {
    await provide(async (path = '/', member?) => {
      if (member) await storeSessionToken(page, member.token)
      await page.goto(path)
    })
  },

  /** Opens the back office in a second page, signed in if `role` is given. */
  async openBackOffice({ browser, cafe, consoleErrors }, provide) {
    const context = await browser.newContext({
      baseURL: `${cafe.apiUrl}/backoffice/`,
      viewport: { width: 1280, height: 800 },
    })
    collectConsoleErrors(context, consoleErrors)
    await provide(async (role?, path = '') => {
      if (role) {
        const { email, password } = STAFF_LOGINS[role]
        await context.request.post('/staff/session', {
          data: { email, password },
        })
      }
      const page = await context.newPage()
      await page.goto(`./${path}`)
      return page
    })
    await context.close()
  },
})
