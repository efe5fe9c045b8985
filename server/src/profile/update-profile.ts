import type { UserUpdate } from '@second-steep/domain/contracts/user'

import type { SignedInMember } from '../access/member-sessions'
import { lockMember } from '../accounts/locks'
import { toNameColumns } from '../accounts/users'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import type { Database, Transaction } from '../database/database'
import { publishLiveEvent } from '../database/live-events'
import type { MemberRow } from '../database/tables/accounts'

/** A push token identifies one phone, so its previous owner must lose it. */
async function releasePushToken(
  transaction: Transaction,
  pushToken: string,
  memberId: string,
) {
  await acquireAdvisoryLock(transaction, 'pushToken', pushToken)
  const previousOwner = await transaction
    .selectFrom('users')
    .select('id')
    .where('pushToken', '=', pushToken)
    .where('id', '<>', memberId)
    .executeTakeFirst()
  if (!previousOwner) return

  await lockMember(transaction, memberId, previousOwner.id)
  await transaction
    .updateTable('users')
    .set({ pushToken: null, pushPlatform: null })
    .where('pushToken', '=', pushToken)
    .execute()
}

/** An omitted field keeps its value; null clears it. */
function mergeProfile(member: MemberRow, update: UserUpdate) {
  const {
    name = member.name,
    pushToken = member.pushToken,
    pushPlatform = member.pushPlatform,
    notificationsEnabled = member.notificationsEnabled,
  } = update
  return {
    ...toNameColumns(name),
    pushToken,
    pushPlatform: pushToken ? pushPlatform : null,
    notificationsEnabled,
  }
}

export function updateProfile(
  database: Database,
  { id: memberId, sessionTokenHash }: SignedInMember,
  update: UserUpdate,
): Promise<MemberRow> {
  return database.transaction().execute(async (transaction) => {
    if (update.pushToken) {
      await releasePushToken(transaction, update.pushToken, memberId)
    }
    const member = await lockMember(transaction, memberId)
    const profile = {
      ...mergeProfile(member, update),
      pushSessionHash: update.pushToken
        ? sessionTokenHash
        : member.pushSessionHash,
    }
    await transaction
      .updateTable('users')
      .set(profile)
      .where('id', '=', memberId)
      .execute()
    await publishLiveEvent(transaction, { type: 'account', userId: memberId })
    return { ...member, ...profile }
  })
}
