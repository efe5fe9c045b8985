import { beforeEach, expect, test } from 'vitest'

import { runConcurrently } from '../../../test/support/membership'
import { addStaffAccount } from '../../../test/support/staff-sign-in'
import { getSuccessBody } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
let owner

beforeEach(async () => {
  owner = await server.createStaff('owner')
})

async function fetchLogPage(cursor = '') {
  return getSuccessBody(
    await owner.get(`/staff/audit-log?staffId=${owner.id}&cursor=${cursor}`),
  )
}

function addCoins(member) {
  return owner.post(`/staff/members/${member.id}/adjustments`, {
    delta: 50,
    reason: 'A long wait',
  })
}

test('an adjustment is logged with its author, member and reason', async () => {
  await addCoins(await server.createMember({ name: 'Sam' }))
  expect((await fetchLogPage()).items).toMatchObject([
    {
      staffName: owner.name,
      memberName: 'Sam',
      summary: 'Adjusted a coin balance from 0 to 50: A long wait',
    },
  ])
})

test('a new staff account is logged', async () => {
  await addStaffAccount(owner)
  expect((await fetchLogPage()).items).toMatchObject([
    { summary: 'Added Theo as barista', memberName: null },
  ])
})

test("deleting an account removes the member's name from the log", async () => {
  const member = await server.createMember({ name: 'Sam' })
  await addCoins(member)
  await member.delete('/me')
  expect((await fetchLogPage()).items).toMatchObject([
    { memberName: 'Former member' },
  ])
})

test('paging returns each entry once', async () => {
  const member = await server.createMember()
  await runConcurrently(25, () => addCoins(member))
  const firstPage = await fetchLogPage()
  const secondPage = await fetchLogPage(firstPage.nextCursor)
  const entryIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id)
  expect(entryIds).toHaveLength(25)
  expect(new Set(entryIds).size).toBe(25)
})
