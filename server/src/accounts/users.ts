import { randomInt } from 'node:crypto'

import { getTier } from '@second-steep/domain/coins'
import type { User } from '@second-steep/domain/contracts/user'
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@second-steep/domain/invite-code'
import { foldText } from '@second-steep/domain/text'
import type { NotNull } from 'kysely'

import type { Database } from '../database/database'
import type { MemberRow, UserRow } from '../database/tables/accounts'

/** 12 digits with no leading zero, which tills and spreadsheets would drop. */
function createMemberCode(): string {
  return String(randomInt(10 ** 11, 10 ** 12))
}

function createReferralCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('')
}

export function toNameColumns(name: string | null) {
  return name
    ? { name, searchName: foldText(name) }
    : { name: null, searchName: null }
}

/** Selects the users whose accounts are not deleted. */
export function selectMembers(database: Database) {
  return database
    .selectFrom('users')
    .selectAll()
    .where('phone', 'is not', null)
    .$narrowType<{ phone: NotNull }>()
}

async function createUnusedCodes(database: Database) {
  for (;;) {
    const codes = {
      memberCode: createMemberCode(),
      referralCode: createReferralCode(),
    }
    const collision = await database
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.or(codes))
      .executeTakeFirst()
    if (!collision) return codes
  }
}

export async function createUser(
  database: Database,
  {
    phone,
    name = null,
    now,
  }: { phone: string; name?: string | null; now: Date },
): Promise<MemberRow> {
  const codes = await createUnusedCodes(database)
  return database
    .insertInto('users')
    .values({ phone, ...toNameColumns(name), ...codes, createdAt: now })
    .returningAll()
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow()
}

export function toUser(row: MemberRow): User {
  return {
    id: row.id,
    phone: row.phone,
    name: row.name,
    memberCode: row.memberCode,
    coinBalance: row.coinBalance,
    lifetimeCoins: row.lifetimeCoins,
    tier: getTier(row.lifetimeCoins),
    referralCode: row.referralCode,
    referredBy: row.referredBy,
    pushToken: row.pushToken,
    pushPlatform: row.pushPlatform,
    notificationsEnabled: row.notificationsEnabled,
    createdAt: row.createdAt.toISOString(),
  }
}

export function getMemberLabel({
  name,
  phone,
}: Pick<UserRow, 'name' | 'phone'>): string {
  if (!phone) return 'Former member'
  return name || `Phone ending ${phone.slice(-4)}`
}
