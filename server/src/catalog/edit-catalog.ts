import type { FastifyRequest } from 'fastify'

import { getStaff } from '../access/guards'
import { recordAuditEntry } from '../audit/record-entry'
import type { ServerContext } from '../context'
import type { Transaction } from '../database/database'
import { publishLiveEvent } from '../database/live-events'
import {
  createRecordOnce,
  type CreationRequest,
} from '../staff/create-record-once'
import { getRecordById } from './records'

export interface CatalogEditor {
  transaction: Transaction
  recordAudit(entry: {
    action: string
    subjectId: string
    summary: string
  }): Promise<void>
}

/** Runs `edit` in a transaction as the request's staff member, then notifies clients. */
export function editCatalog<Result>(
  { database, clock }: ServerContext,
  request: Pick<FastifyRequest, 'staff'>,
  edit: (editor: CatalogEditor) => Promise<Result>,
): Promise<Result> {
  const staffId = getStaff(request).id
  return database.transaction().execute(async (transaction) => {
    // Edits run one at a time, so what `edit` reads holds until it commits.
    await transaction
      .selectFrom('catalogRevision')
      .selectAll()
      .forUpdate()
      .execute()
    const result = await edit({
      transaction,
      recordAudit: (entry) =>
        recordAuditEntry(transaction, { ...entry, staffId }, clock.now()),
    })
    await publishLiveEvent(transaction, { type: 'catalog' })
    return result
  })
}

/** Creates a record once for each idempotency key, and returns it as it now stands. */
export function addCatalogRecord<Body, Row extends { id: string }>(
  context: ServerContext,
  request: CreationRequest & { body: Body },
  createRecord: (editor: CatalogEditor, body: Body) => Promise<string>,
  loadRecords: (transaction: Transaction, id: string) => Promise<Row[]>,
): Promise<Row> {
  return editCatalog(context, request, async (editor) => {
    const id = await createRecordOnce(editor.transaction, request, () =>
      createRecord(editor, request.body),
    )
    return getRecordById(await loadRecords(editor.transaction, id), id)
  })
}
