import { AxiosError } from 'axios'

import { toApiProblem } from '@/api/problem'
import { initializeI18n } from '@/i18n/initialize-i18n'

beforeAll(initializeI18n)

function createResponseError(status, data) {
  const code =
    status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE
  return new AxiosError('Request failed', code, {}, {}, { status, data })
}

test("a 4xx from the API is a refusal with the server's message", () => {
  const body = { code: 'locationClosed', message: 'Closed today' }
  expect(toApiProblem(createResponseError(409, body))).toEqual({
    kind: 'refused',
    ...body,
  })
})

test('a 5xx is not a refusal, because the request may have had an effect', () => {
  const body = { code: 'serviceUnavailable', message: 'Back shortly' }
  expect(toApiProblem(createResponseError(503, body))).toEqual({
    kind: 'unexpected',
    message: 'Back shortly',
  })
})

test("a proxy's HTML error page is not shown to the user", () => {
  expect(toApiProblem(createResponseError(403, '<h1>Forbidden</h1>'))).toEqual({
    kind: 'unexpected',
    message: 'Something went wrong on our side. Please try again.',
  })
})

test.each([
  [AxiosError.ERR_NETWORK, 'offline'],
  [AxiosError.ETIMEDOUT, 'timeout'],
])('%s is classified as %s', (code, expectedKind) => {
  expect(toApiProblem(new AxiosError('Failed', code)).kind).toBe(expectedKind)
})
