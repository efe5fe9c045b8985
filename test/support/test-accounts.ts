import { randomBytes, randomInt } from 'node:crypto'

import {
  createSessionToken,
  hashSessionToken,
} from '../../server/src/access/session-token'
import { STAFF_COOKIE_NAME } from '../../server/src/access/staff-sessions'
import { postLedgerEntries } from '../../server/src/ledger/post-entries'
import { createApiClient } from './api-client'

const AREA_CODES = [303, 312, 404, 503, 512, 602, 617, 702, 801, 919]
const FAR_FUTURE = new Date('2100-01-01')
let phoneCount = 0

/** Returns the next of 1,000 numbers in the range reserved for fiction. */
export function createPhone() {
  const index = phoneCount++
  const lineDigits = String(index % 100).padStart(2, '0')
  return `+1${AREA_CODES[Math.floor(index / 100)]}55501${lineDigits}`
}

/** Inserts a signed-in member whose ledger adds up to the given totals. */
export async function createMember(
  { database, clock },
  baseUrl,
  { coinBalance = 0, lifetimeCoins = 0, ...columns } = {},
) {
  const token = createSessionToken()
  const createdAt = clock.now()
  const { id, phone, memberCode, referralCode } = await database
    .insertInto('users')
    .values({
      phone: createPhone(),
      memberCode: String(randomInt(10 ** 11, 10 ** 12)),
      referralCode: randomBytes(4).toString('hex').toUpperCase(),
      createdAt,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
  await database
    .insertInto('memberSessions')
    .values({
      tokenHash: hashSessionToken(token),
      userId: id,
      createdAt,
      lastUsedAt: createdAt,
    })
    .execute()

  const postings = [
    { userId: id, delta: lifetimeCoins, reason: 'counterPurchase' },
    {
      userId: id,
      delta: coinBalance - lifetimeCoins,
      reason: 'staffAdjustment',
    },
  ]
  await database.transaction().execute(async (transaction) => {
    for (const posting of postings)
      await postLedgerEntries(transaction, [posting], createdAt)
  })

  const client = createApiClient(baseUrl, { authorization: `Bearer ${token}` })
  return { ...client, id, phone, memberCode, referralCode, token }
}

/** Inserts a staff account whose session outlives any change of the clock. */
export async function createStaff({ database, clock }, baseUrl, role) {
  const token = createSessionToken()
  const createdAt = clock.now()
  const { id, name, email } = await database
    .insertInto('staffAccounts')
    .values({
      email: `${role}-${randomBytes(4).toString('hex')}@example.com`,
      name: `Test ${role}`,
      role,
      passwordHash: 'none',
      createdAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
  await database
    .insertInto('staffSessions')
    .values({
      tokenHash: hashSessionToken(token),
      staffId: id,
      createdAt,
      expiresAt: FAR_FUTURE,
    })
    .execute()

  const client = createApiClient(baseUrl, {
    cookie: `${STAFF_COOKIE_NAME}=${token}`,
  })
  return { ...client, id, name, email }
}
