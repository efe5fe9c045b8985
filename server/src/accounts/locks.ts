import type { Transaction } from '../database/database'
import type { MemberRow, UserRow } from '../database/tables/accounts'
import { Refusal } from '../http/refusal'

/**
 * Locks users in id order, so concurrent transfers cannot deadlock. Pass every
 * user that the transaction changes to its first call.
 */
export function lockAccounts(
  transaction: Transaction,
  userIds: string[],
): Promise<UserRow[]> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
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
