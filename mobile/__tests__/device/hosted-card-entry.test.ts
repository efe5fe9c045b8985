import { openAuthSessionAsync } from 'expo-web-browser'

import { createHostedCardEntry } from '@/device/hosted-card-entry'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock('expo-linking', () => ({
  createURL: (path) => `secondsteep://${path}`,
}))

const cardEntry = createHostedCardEntry('https://pay.example.com/form?shop=7')
const requestToken = () =>
  cardEntry.requestToken({ method: 'wallet', amountCents: 1342 })

/** Makes the page redirect with its own `state`, overridden by `parameters`. */
function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (pageUrl, returnUrl) => {
    const state = new URL(pageUrl).searchParams.get('state')
    return {
      type: 'success',
      url: `${returnUrl}?${new URLSearchParams({ state, ...parameters })}`,
    }
  })
}

test("adds the request to the page's own parameters", async () => {
  mockRedirect({ token: 'token' })
  await requestToken()

  const { searchParams } = new URL(openAuthSessionAsync.mock.calls[0][0])
  expect(Object.fromEntries(searchParams)).toEqual({
    shop: '7',
    method: 'wallet',
    amountCents: '1342',
    returnUrl: 'secondsteep://card-entry',
    state: expect.any(String),
  })
})

test('resolves to the decoded token of the redirect', async () => {
  mockRedirect({ token: 'a+b/c=&d' })
  expect(await requestToken()).toBe('a+b/c=&d')
})

test('resolves to null for a redirect without a token', async () => {
  mockRedirect({})
  expect(await requestToken()).toBeNull()
})

test.each(['cancel', 'dismiss'])(
  'resolves to null for the browser result %s',
  async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type })
    expect(await requestToken()).toBeNull()
  },
)

test("rejects a redirect with another request's state", async () => {
  mockRedirect({ token: 'token', state: 'other' })
  await expect(requestToken()).rejects.toThrow('unexpected state')
})
