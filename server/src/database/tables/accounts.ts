import type { PushPlatform } from '@second-steep/domain/contracts/user'
import type { ColumnType, Generated, Selectable } from 'kysely'

/** Starts at 0; only `postLedgerEntries` updates it. */
type CoinTotal = ColumnType<number, never, number>

interface UsersTable {
  id: Generated<string>
  phone: string | null
  name: string | null
  /** `foldText(name)`, for the staff's order search. */
  searchName: string | null
  memberCode: string
  referralCode: string
  referredBy: string | null
  coinBalance: CoinTotal
  lifetimeCoins: CoinTotal
  pushToken: string | null
  pushPlatform: PushPlatform | null
  /** The `tokenHash` of the session that last set `pushToken`, if known. */
  pushSessionHash: string | null
  notificationsEnabled: Generated<boolean>
  createdAt: Date
  deletedAt: Date | null
}
export type UserRow = Selectable<UsersTable>

/** For a prepared query, which cannot use `selectAll`. */
export const USER_COLUMNS = [
  'users.id',
  'users.phone',
  'users.name',
  'users.searchName',
  'users.memberCode',
  'users.referralCode',
  'users.referredBy',
  'users.coinBalance',
  'users.lifetimeCoins',
  'users.pushToken',
  'users.pushPlatform',
  'users.pushSessionHash',
  'users.notificationsEnabled',
  'users.createdAt',
  'users.deletedAt',
] as const

/** A user whose account is not deleted. */
export type MemberRow = UserRow & { phone: string }

interface MemberSessionsTable {
  tokenHash: string
  userId: string
  createdAt: Date
  /** Updated at most once a day. */
  lastUsedAt: Date
}

interface SignInCodesTable {
  id: Generated<string>
  phoneHash: string
  addressHash: string
  codeHash: string
  deliveryFailed: Generated<boolean>
  wrongAttemptCount: Generated<number>
  createdAt: Date
  expiresAt: Date
  usedAt: Date | null
}

export interface AccountTables {
  users: UsersTable
  memberSessions: MemberSessionsTable
  signInCodes: SignInCodesTable
  signInFailures: { id: Generated<string>; phoneHash: string; createdAt: Date }
}
