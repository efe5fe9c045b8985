import { hash } from '@node-rs/argon2'
import type {
  NewStaffAccount,
  StaffAccount,
  StaffAccountUpdate,
} from '@second-steep/domain/contracts/staff/account'
import { sql } from 'kysely'

import type { SignedInStaff } from '../access/staff-sessions'
import { recordAuditEntry } from '../audit/record-entry'
import type { ServerContext } from '../context'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import type { Database, Transaction } from '../database/database'
import { createNotFoundRefusal, Refusal } from '../http/refusal'

const ACCOUNT_COLUMNS = [
  'id',
  'name',
  'email',
  'role',
  sql<boolean>`disabled_at is not null`.as('isDisabled'),
] as const

export function listStaffAccounts(database: Database): Promise<StaffAccount[]> {
  return database
    .selectFrom('staffAccounts')
    .select(ACCOUNT_COLUMNS)
    .orderBy('isDisabled')
    .orderBy('name')
    .execute()
}

export function getStaffAccount(
  database: Database,
  staffId: string,
): Promise<StaffAccount> {
  return database
    .selectFrom('staffAccounts')
    .select(ACCOUNT_COLUMNS)
    .where('id', '=', staffId)
    .executeTakeFirstOrThrow()
}

export async function createStaffAccount(
  database: Database,
  { name, email, role, password }: NewStaffAccount,
  createdAt: Date,
): Promise<StaffAccount> {
  return database
    .insertInto('staffAccounts')
    .values({
      name,
      email,
      role,
      passwordHash: await hash(password),
      createdAt,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow(
      () => new Refusal('emailTaken', `${email} already has an account.`),
    )
}

function hasActiveOwner(accounts: StaffAccount[]): boolean {
  return accounts.some(
    ({ role, isDisabled }) => role === 'owner' && !isDisabled,
  )
}

function updateAccountRow(
  transaction: Transaction,
  staffId: string,
  values: {
    role?: StaffAccount['role']
    disabledAt?: Date | null
    passwordHash?: string
  },
): Promise<StaffAccount> {
  return transaction
    .updateTable('staffAccounts')
    .set(values)
    .where('id', '=', staffId)
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundRefusal('staff account'))
}

function describeUpdate(name: string, update: StaffAccountUpdate): string {
  if ('role' in update) return `Changed the role of ${name} to ${update.role}`
  return `${update.isDisabled ? 'Disabled' : 'Enabled'} the account of ${name}`
}

export function updateStaffAccount(
  { database, clock }: ServerContext,
  actor: SignedInStaff,
  staffId: string,
  update: StaffAccountUpdate,
): Promise<StaffAccount> {
  const now = clock.now()
  return database.transaction().execute(async (transaction) => {
    // Without the lock, two owners could disable each other at the same time.
    await acquireAdvisoryLock(transaction, 'staffRole', 'owner')
    const account = await updateAccountRow(
      transaction,
      staffId,
      'role' in update
        ? update
        : { disabledAt: update.isDisabled ? now : null },
    )
    if (!hasActiveOwner(await listStaffAccounts(transaction))) {
      throw new Refusal(
        'lastOwner',
        'The cafe needs at least one owner. Add another owner first.',
      )
    }
    if (account.isDisabled) {
      await transaction
        .deleteFrom('staffSessions')
        .where('staffId', '=', staffId)
        .execute()
    }
    const summary = describeUpdate(account.name, update)
    await recordAuditEntry(
      transaction,
      {
        staffId: actor.id,
        action: 'staff.update',
        subjectId: staffId,
        summary,
      },
      now,
    )
    return account
  })
}

/** Ends the account's sessions, except the one that `actor` is using. */
export async function resetStaffPassword(
  { database, clock }: ServerContext,
  actor: SignedInStaff,
  staffId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hash(password)
  await database.transaction().execute(async (transaction) => {
    const { name, email } = await updateAccountRow(transaction, staffId, {
      passwordHash,
    })
    await transaction
      .deleteFrom('staffSessions')
      .where('staffId', '=', staffId)
      .where('tokenHash', '<>', actor.sessionTokenHash)
      .execute()
    await transaction
      .deleteFrom('staffSignInFailures')
      .where('email', '=', email)
      .execute()
    const summary = `Reset the password of ${name}`
    await recordAuditEntry(
      transaction,
      { staffId: actor.id, action: 'staff.reset', subjectId: staffId, summary },
      clock.now(),
    )
  })
}
