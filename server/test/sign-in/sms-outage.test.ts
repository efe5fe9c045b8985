import { describe, expect, it, vi } from 'vitest'

import { requestCode, verifyCode } from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import { startTestServer } from '../../../test/support/test-server'
import { MINUTE_MS } from '../../src/time'

const server = await startTestServer({
  environment: { ADAPTER_TIMEOUT_MS: '20', CODES_PER_PHONE_PER_DAY: '2' },
})

describe.each([
  ['rejects', () => Promise.reject(new Error('Gateway unavailable'))],
  ['hangs', () => new Promise(() => {})],
])('when the SMS sender %s', (_failure, sendCode) => {
  function requestUndeliveredCode(phone) {
    vi.spyOn(server.sms, 'sendCode').mockImplementationOnce(sendCode)
    return server.guest.post('/auth/code', { phone })
  }

  it('says that the text was not sent', async () => {
    expect(await requestUndeliveredCode(createPhone())).toMatchObject({
      status: 503,
      body: {
        code: 'smsUnavailable',
        message: "We couldn't text that number. Check it and try again.",
      },
    })
  })

  it("counts toward neither the resend delay nor the phone's daily limit", async () => {
    const phone = createPhone()
    await requestUndeliveredCode(phone)
    await requestUndeliveredCode(phone)

    const code = await requestCode(server, phone)

    expect((await verifyCode(server, phone, code)).status).toBe(200)
  })

  it('leaves the previous code valid', async () => {
    const phone = createPhone()
    const code = await requestCode(server, phone)
    server.clock.advanceTime(MINUTE_MS)

    await requestUndeliveredCode(phone)

    expect((await verifyCode(server, phone, code)).status).toBe(200)
  })
})
