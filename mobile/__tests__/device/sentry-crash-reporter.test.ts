import * as Sentry from '@sentry/react-native'

import { createSentryCrashReporter } from '@/device/sentry-crash-reporter'

// Its last group is a run of digits as long as a phone number.
const USER_ID = '3f2a9c10-7b64-4d21-9e55-481516234200'

const envelopes = []

function createMemoryTransport() {
  return {
    async send(envelope) {
      envelopes.push(envelope)
      return {}
    },
    flush: async () => true,
  }
}

async function getSentEvents() {
  await Sentry.flush()
  return envelopes
    .flatMap(([, items]) => items)
    .filter(([header]) => header.type === 'event')
    .map(([, event]) => event)
}

let reporter

beforeAll(() => {
  // In development the SDK asks the bundler to symbolicate each stack trace.
  jest.replaceProperty(globalThis, '__DEV__', false)
  // The default handler rethrows after the SDK has sent the event.
  ErrorUtils.setGlobalHandler(() => undefined)
  reporter = createSentryCrashReporter({
    dsn: 'https://key@sentry.invalid/1',
    transport: createMemoryTransport,
  })
})

beforeEach(() => {
  envelopes.length = 0
  reporter.setUserId(USER_ID)
})

afterAll(() => Sentry.close())

test('an unhandled error carries the user id and no phone number', async () => {
  Sentry.addBreadcrumb({ message: 'Typed (202) 555-0123' })
  const cause = new Error('No member has +12025550123')
  ErrorUtils.applyWithGuard(() => {
    throw new Error('Gift to (202) 555-0123 failed', { cause })
  })

  const [event] = await getSentEvents()
  expect(event.user).toEqual({ id: USER_ID })
  expect(event.exception.values.map(({ value }) => value)).toEqual([
    'Gift to [phone] failed',
    'No member has [phone]',
  ])
  expect(JSON.stringify(envelopes)).not.toMatch(/555-?0123/)
})

test.each([
  '+12025550123',
  '+1 202 555 0123',
  '202.555.0123',
  '202‑555‑0123',
  '%2B12025550123',
  '+44 20 7946 0958',
  '２０２５５５０１２３',
])('redacts %s', async (phone) => {
  reporter.reportError(new Error(`Rejected ${phone}`))
  const [event] = await getSentEvents()
  expect(event.exception.values[0].value).toBe('Rejected [phone]')
})

test('redacts the fields of a thrown object', async () => {
  reporter.reportError({ request: { toPhone: '+12025550123' } })
  const [event] = await getSentEvents()
  expect(event.extra.__serialized__).toEqual({
    request: { toPhone: '[phone]' },
  })
})

test('keeps ids, addresses and timestamps', async () => {
  const message = `${USER_ID} a12345678901234b 0x0000000102345678 2027-01-08T11:30:00.123456Z`
  reporter.reportError(new Error(message))
  const [event] = await getSentEvents()
  expect(event.exception.values[0].value).toBe(message)
})

test('carries no user id after a sign-out', async () => {
  reporter.setUserId(null)
  reporter.reportError(new Error('Guest error'))
  const [event] = await getSentEvents()
  expect(event.user?.id).toBeUndefined()
})

test('sends nothing without a DSN', async () => {
  const disabledReporter = createSentryCrashReporter({
    dsn: undefined,
    transport: createMemoryTransport,
  })
  disabledReporter.reportError(new Error('Unreported error'))
  expect(await getSentEvents()).toEqual([])
})
