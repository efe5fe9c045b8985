import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { expect, onTestFinished, test, vi } from 'vitest'

import { MEMBER_LOGINS } from '../../dev/demo/logins'
import { startDevServer } from '../../dev/server/start-dev-server'
import { createApiClient } from '../support/api-client'
import { getBalance, signIn } from '../support/membership'
import { createDeployment } from '../support/release/deployment'
import { signInAsStaff } from '../support/staff-sign-in'
import { createPhone } from '../support/test-accounts'
import {
  createCardPayment,
  createTestCafe,
  getSuccessBody,
} from '../support/test-cafe'
import { createTestDatabase } from '../support/test-database'

const runProgram = promisify(execFile)

async function createFirstOwner(deployment, server) {
  const credentials = {
    email: 'ada@example.com',
    password: 'a long first password',
  }
  const script = deployment.runScript([
    'create-owner.js',
    '--name',
    'Ada',
    '--email',
    credentials.email,
  ])
  script.stdin.end(`${credentials.password}\n`)
  await script.exit
  return signInAsStaff(server, credentials)
}

async function readMemberData(member) {
  const paths = ['/me', '/me/ledger', '/me/cards', '/orders']
  const [account, ledger, cards, history] = await Promise.all(
    paths.map(async (path) => getSuccessBody(await member.get(path))),
  )
  const picture = getSuccessBody(
    await member.get(history.items[0].lines[0].thumbnailUrl),
  )
  return { account, ledger, cards, history, picture }
}

test('the built server, outside the checkout, takes an order from start to finish', async () => {
  const deployment = await createDeployment()
  const server = await deployment.startServer()
  const owner = await createFirstOwner(deployment, server)
  const cafe = await createTestCafe(owner)
  const member = await signIn(server, createPhone())
  await member.patch('/me', { pushToken: 'device', pushPlatform: 'ios' })

  const order = await cafe.markReady(await cafe.placeOrder(member))
  const handOver = await owner.post(`/staff/orders/${order.id}/complete`)

  expect(handOver.body.status).toBe('completed')
  expect(server.payments.charges).toEqual([
    { orderId: order.id, amountCents: 450 },
  ])
  expect(await getBalance(member)).toBe(45)
  await expect
    .poll(() => server.push.messages)
    .toMatchObject([{ kind: 'ready', orderId: order.id }])
})

test('the built server serves the back office', async () => {
  const server = await (await createDeployment()).startServer()

  expect((await server.guest.get('/backoffice/')).body).toContain('Back office')
})

test('SIGTERM lets a checkout in flight finish', async () => {
  const deployment = await createDeployment({ ADAPTER_TIMEOUT_MS: '30000' })
  const server = await deployment.startServer()
  const cafe = await createTestCafe(await server.createStaff('owner'))
  const member = await server.createMember()
  await member.connectLive()
  vi.spyOn(server.payments, 'charge').mockImplementationOnce(
    async (...args) => {
      server.sendSignal('SIGTERM')
      const isRefusingConnections = () =>
        server.guest.get('/health').then(
          () => false,
          () => true,
        )
      await vi.waitUntil(isRefusingConnections, { timeout: 30_000 })
      return server.payments.charge(...args)
    },
  )

  const order = await cafe.placeOrder(member)

  expect(order.status).toBe('paid')
  expect(await server.exit).toEqual({ exitCode: 0, errorOutput: '' })
})

test('logs are JSON and hold no phone number, code or token', async () => {
  const server = await (
    await createDeployment({ LOG_LEVEL: 'debug' })
  ).startServer()
  const cafe = await createTestCafe(await server.createStaff('owner'))
  const member = await signIn(server, createPhone())
  const payment = createCardPayment('approve', { save: true })
  const unreachablePhone = createPhone()
  vi.spyOn(server.sms, 'sendCode').mockRejectedValue(new Error('Outage'))
  vi.spyOn(server.push, 'send').mockRejectedValue(new Error('Outage'))

  await member.patch('/me', { pushToken: 'secret-device', pushPlatform: 'ios' })
  await cafe.markReady(await cafe.placeOrder(member, undefined, { payment }))
  await server.guest.post('/auth/code', { phone: unreachablePhone })
  await server.guest.get(`/passes/${member.token}?phone=${member.phone}`)
  await server.guest.get(`/missing/${member.token}/%zz`)
  await expect.poll(() => server.logLines.join()).toContain('push.send failed')
  await server.sendSignal('SIGTERM')

  const records = server.logLines.map((line) => JSON.parse(line))
  const logText = JSON.stringify(records, (_key, value) =>
    typeof value === 'number' ? 0 : value,
  )
  const secrets = [
    member.phone.slice(2),
    unreachablePhone.slice(2),
    server.sms.messages[0].code,
    member.token,
    payment.token,
    'secret-device',
  ]
  expect(secrets.filter((secret) => logText.includes(secret))).toEqual([])
})

test('a dump restored into a new database serves the same history, balance and pictures', async () => {
  const sourceDatabase = await createTestDatabase()
  const source = await startDevServer({
    databaseUrl: sourceDatabase.url,
    port: 0,
    consolePort: 0,
  })
  onTestFinished(() => source.close().then(sourceDatabase.drop))
  const member = await signIn(
    {
      ...source.standIns,
      url: source.apiUrl,
      guest: createApiClient(source.apiUrl),
    },
    MEMBER_LOGINS.sam.phone,
  )
  const deployment = await createDeployment()
  const dumpFile = join(deployment.directory, 'backup.dump')

  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpFile}`,
    sourceDatabase.url,
  ])
  await runProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${deployment.testDatabase.url}`,
    dumpFile,
  ])
  const restoredServer = await deployment.startServer()

  expect(await readMemberData(restoredServer.connectClient(member))).toEqual(
    await readMemberData(member),
  )
})
