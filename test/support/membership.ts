import { randomUUID } from 'node:crypto'

import { createApiClient } from './api-client'
import { getSuccessBody } from './test-cafe'

/** Resolves to the code that the stand-in SMS sender received for `phone`. */
export async function requestCode(server, phone) {
  getSuccessBody(await server.guest.post('/auth/code', { phone }))
  return server.sms.messages.findLast((sms) => sms.phone === phone).code
}

export function verifyCode(server, phone, code, referralCode?) {
  return server.guest.post('/auth/verify', { phone, code, referralCode })
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000'
}

/** Signs in through the API, after moving the clock past the resend delay. */
export async function signIn(server, phone, referralCode?) {
  server.clock.advanceTime(30_000)
  const code = await requestCode(server, phone)
  const result = getSuccessBody(
    await verifyCode(server, phone, code, referralCode),
  )
  const client = createApiClient(server.url, {
    authorization: `Bearer ${result.token}`,
  })
  return { ...client, ...result, id: result.user.id, phone }
}

export async function getProfile(member) {
  return getSuccessBody(await member.get('/me'))
}

export async function getBalance(member) {
  return (await getProfile(member)).coinBalance
}

export function sendGift(sender, request, idempotencyKey = randomUUID()) {
  return sender.post(
    '/gifts',
    { amount: 50, ...request },
    { 'idempotency-key': idempotencyKey },
  )
}

/** Counts responses by refusal code, or by status when they succeeded. */
export function countOutcomes(responses) {
  const counts = {}
  for (const { status, body } of responses) {
    const outcome = status < 300 ? status : body.code
    counts[outcome] = (counts[outcome] ?? 0) + 1
  }
  return counts
}

export function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)))
}
