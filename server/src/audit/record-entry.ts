import type { Transaction } from '../database/database'

interface AuditEntry {
  staffId: string
  /** `<subject>.<verb>`, such as `order.cancel`. */
  action: string
  subjectId?: string
  /** The sentence that the owner reads in the log. */
  summary: string
}

export async function recordAuditEntry(
  transaction: Transaction,
  entry: AuditEntry,
  createdAt: Date,
): Promise<void> {
  await transaction
    .insertInto('auditEntries')
    .values({ ...entry, createdAt })
    .execute()
}
