import { sql } from 'kysely'

import type { Transaction } from '../database/database'
import type { MemberRow } from '../database/tables/accounts'

// Letters only, so that a chosen name cannot redact an amount from the audit log.
const NAME_WORD = /[\p{L}\p{M}]{2,}/gu
const NATIONAL_DIGIT_COUNT = 10

/** A PostgreSQL regex for each word of `name`, and for `phone` in any format. */
function buildIdentityPattern({ name, phone }: MemberRow): string {
  const wordPatterns = (name?.match(NAME_WORD) ?? []).map(
    (word) => `(?<![[:alpha:]])${word}(?![[:alpha:]])`,
  )
  const phonePattern = [...phone.slice(1)]
    .slice(-NATIONAL_DIGIT_COUNT)
    .join('\\W*')
  return [...wordPatterns, phonePattern].join('|')
}

/**
 * Redacts the member's name and phone number from the reasons that staff typed.
 * The rest of each reason is the cafe's own record, and stays.
 */
export async function redactStaffText(
  transaction: Transaction,
  member: MemberRow,
): Promise<void> {
  const pattern = buildIdentityPattern(member)
  const redactColumn = (column: string) =>
    sql<string>`regexp_replace(${sql.ref(column)}, ${pattern}, '[removed]', 'gi')`
  const orderIds = transaction
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', member.id)
  const subjectIds = transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', member.id)
    .unionAll(orderIds)

  await transaction
    .updateTable('orders')
    .set({ cancelReason: redactColumn('cancelReason') })
    .where('userId', '=', member.id)
    .where('status', '=', 'cancelled')
    .execute()
  await transaction
    .updateTable('refunds')
    .set({ reason: redactColumn('reason') })
    .where('orderId', 'in', orderIds)
    .execute()
  await transaction
    .updateTable('auditEntries')
    .set({ summary: redactColumn('summary') })
    .where('subjectId', 'in', subjectIds)
    .execute()
}
