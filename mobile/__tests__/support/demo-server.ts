import { fork } from 'node:child_process'
import { once } from 'node:events'

import axios from 'axios'

/** Starts the real server on a demo database, in a child process. */
export async function startDemoServer() {
  const child = fork(
    require.resolve('../../../test/support/serve-demo-cafe.ts'),
    { execArgv: ['--import=tsx'] },
  )
  const [{ apiUrl, consoleUrl }] = await once(child, 'message')

  async function readSignInCode(phone) {
    const { data } = await axios.get(`${consoleUrl}/sms`, { params: { phone } })
    return data[0].code
  }

  return {
    apiUrl,
    readSignInCode,
    async createSessionToken(phone) {
      await axios.post(`${apiUrl}/auth/code`, { phone })
      const code = await readSignInCode(phone)
      return (await axios.post(`${apiUrl}/auth/verify`, { phone, code })).data
        .token
    },
    async close() {
      child.disconnect()
      await once(child, 'exit')
    },
  }
}
