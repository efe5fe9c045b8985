import type { Transaction } from '../database/database'
import { type Placeholders, prepareQuery } from '../database/prepared-query'
import {
  type MemberRow,
  USER_COLUMNS,
  type UserRow,
} from '../database/tables/accounts'
import { Refusal } from '../http/refusal'

const selectUsersForUpdate = prepareQuery(
  'selectUsersForUpdate',
  (database, { userIds }: Placeholders<{ userIds: string[] }>) =>
    database
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where((eb) => eb('id', '=', eb.fn.any(userIds)))
      .orderBy('id')
      .forNoKeyUpdate(),
)

/**
 * Locks users in id order, so concurrent transfers cannot deadlock. Pass every
 * user that the transaction changes to its first call.
 */
export function lockAccounts(
  transaction: Transaction,
  userIds: string[],
): Promise<UserRow[]> {
  return selectUsersForUpdate(transaction, { userIds })
}

/**
 * Locks the signed-in member together with `otherUserId`. Refuses if the account
 * was deleted after the request was authenticated.
 */
export async function lockMember(
  transaction: Transaction,
  memberId: string,
  otherUserId?: string,
): Promise<MemberRow> {
  const userIds = otherUserId ? [memberId, otherUserId] : [memberId]
  const accounts = await lockAccounts(transaction, userIds)
  const member = accounts.find(({ id }) => id === memberId)
  if (!member?.phone) throw new Refusal('notSignedIn', 'Sign in to continue.')
  return { ...member, phone: member.phone }
}
