import { parseInviteCode } from '@second-steep/domain/invite-code'

import { createKeyedHash } from '../accounts/keyed-hash'
import { selectMembers } from '../accounts/users'
import type { Database, Transaction } from '../database/database'
import type { MemberRow } from '../database/tables/accounts'
import type { Settings } from '../settings'

/** `text` is a typed referral code or holds an invite link. */
export async function findReferrer(
  database: Database,
  text: string,
): Promise<MemberRow | undefined> {
  const code = parseInviteCode(text)
  if (!code) return undefined
  return selectMembers(database)
    .where('referralCode', '=', code)
    .executeTakeFirst()
}

/** Does nothing for an unknown code, or for a phone that was ever referred. */
export async function applyReferralCode(
  transaction: Transaction,
  settings: Settings,
  referee: MemberRow,
  text: string,
): Promise<void> {
  const referrer = await findReferrer(transaction, text)
  if (!referrer) return

  const referral = await transaction
    .insertInto('referrals')
    .values({
      referrerId: referrer.id,
      refereeId: referee.id,
      refereePhoneHash: createKeyedHash(settings, 'phone', referee.phone),
      status: 'joined',
      createdAt: referee.createdAt,
    })
    .onConflict((conflict) => conflict.column('refereePhoneHash').doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!referral) return

  await transaction
    .updateTable('users')
    .set({ referredBy: referrer.id })
    .where('id', '=', referee.id)
    .execute()
}
