import type {
  SignInResult,
  VerifyRequest,
} from '@second-steep/domain/contracts/auth'

import { createMemberSession } from '../access/member-sessions'
import { createUser, selectMembers, toUser } from '../accounts/users'
import type { ServerContext } from '../context'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import type { Transaction } from '../database/database'
import type { MemberRow } from '../database/tables/accounts'
import { claimHeldGifts } from '../gifts/held-gifts'
import { Refusal } from '../http/refusal'
import { applyReferralCode } from '../referrals/apply-referral-code'
import type { Settings } from '../settings'
import { consumeCode } from './consume-code'

async function signUpMember(
  transaction: Transaction,
  settings: Settings,
  { phone, referralCode, now }: VerifyRequest & { now: Date },
): Promise<MemberRow> {
  const member = await createUser(transaction, { phone, now })
  await claimHeldGifts(transaction, member, now)
  if (referralCode) {
    await applyReferralCode(transaction, settings, member, referralCode)
  }
  return selectMembers(transaction)
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow()
}

/** `request.phone` is E.164. The first sign-in creates the account. */
export async function signInMember(
  { database, settings, clock }: ServerContext,
  request: VerifyRequest,
): Promise<SignInResult> {
  const session = await database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'phone', request.phone)
    const attempt = { ...request, now: clock.now() }
    if (!(await consumeCode(transaction, settings, attempt))) return null

    const existingMember = await selectMembers(transaction)
      .where('phone', '=', request.phone)
      .executeTakeFirst()
    const member =
      existingMember ?? (await signUpMember(transaction, settings, attempt))
    return {
      token: await createMemberSession(transaction, member.id, attempt.now),
      user: toUser(member),
      isNewMember: !existingMember,
    }
  })
  if (!session) {
    throw new Refusal(
      'wrongCode',
      "That code isn't right. Check it and try again.",
    )
  }

  if (!request.referralCode?.trim()) return { ...session, referral: null }
  const isApplied = session.isNewMember && session.user.referredBy !== null
  return { ...session, referral: isApplied ? 'applied' : 'notApplied' }
}
