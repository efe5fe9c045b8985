import { expect, test } from 'vitest'

import {
  addStaffAccount,
  signInAsStaff,
  submitCredentials,
} from '../../../test/support/staff-sign-in'
import { startTestServer } from '../../../test/support/test-server'
import { DAY_MS, MINUTE_MS } from '../../src/time'

// The unset idle period takes its production default of 30 days.
const server = await startTestServer({
  environment: { STAFF_SESSION_IDLE_DAYS: undefined },
})
const owner = await server.createStaff('owner')

async function countRowsAfter(milliseconds, table, filter) {
  server.clock.advanceTime(milliseconds)
  await server.runDueWork()
  const rows = await server.database
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(filter))
    .execute()
  return rows.length
}

test.each([
  { ageDays: 29, rowCount: 1 },
  { ageDays: 30, rowCount: 0 },
])(
  'a staff session unused for $ageDays days leaves $rowCount rows',
  async ({ ageDays, rowCount }) => {
    const account = await addStaffAccount(owner)
    await signInAsStaff(server, account)

    expect(
      await countRowsAfter(ageDays * DAY_MS, 'staffSessions', {
        staffId: account.id,
      }),
    ).toBe(rowCount)
  },
)

test.each([
  { ageMinutes: 10, rowCount: 1 },
  { ageMinutes: 15, rowCount: 0 },
])(
  'a wrong password $ageMinutes minutes ago leaves $rowCount rows',
  async ({ ageMinutes, rowCount }) => {
    const { email } = await addStaffAccount(owner)
    await submitCredentials(server, { email, password: 'a wrong password' })

    expect(
      await countRowsAfter(ageMinutes * MINUTE_MS, 'staffSignInFailures', {
        email,
      }),
    ).toBe(rowCount)
  },
)
