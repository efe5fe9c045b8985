import {
  idSchema,
  type Page,
  timestampSchema,
} from '@second-steep/domain/contracts/common'
import { PAGE_SIZE } from '@second-steep/domain/limits'
import { type SelectQueryBuilder, sql } from 'kysely'
import * as z from 'zod'

import { Refusal } from '../http/refusal'

interface PagedRow {
  id: string
  createdAt: Date
}

const cursorSchema = z.tuple([timestampSchema, idSchema])

function encodeCursor({ createdAt, id }: PagedRow): string {
  return Buffer.from(`${createdAt.toISOString()} ${id}`).toString('base64url')
}

function decodeCursor(cursor: string): PagedRow {
  const fields = Buffer.from(cursor, 'base64url').toString().split(' ')
  const { data } = cursorSchema.safeParse(fields)
  if (!data) {
    throw new Refusal(
      'invalidCursor',
      "We couldn't load that page. Refresh the list.",
    )
  }
  return { createdAt: new Date(data[0]), id: data[1] }
}

/**
 * Returns the rows of `query` after `cursor`, newest first. The keyset is
 * (createdAt, id) of `table`, so inserts never shift a page.
 */
export async function selectPage<
  Schema,
  TableName extends keyof Schema & string,
  Row extends PagedRow,
>(
  query: SelectQueryBuilder<Schema, TableName, Row>,
  table: NoInfer<TableName>,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const createdAt = sql.ref(`${table}.createdAt`)
  const id = sql.ref(`${table}.id`)
  let pageQuery = query.orderBy(createdAt, 'desc').orderBy(id, 'desc')
  if (cursor) {
    const last = decodeCursor(cursor)
    pageQuery = pageQuery.where(
      sql<boolean>`(${createdAt}, ${id}) < (${last.createdAt}, ${last.id})`,
    )
  }

  const rows: Row[] = await pageQuery.limit(PAGE_SIZE + 1).execute()
  const items = rows.slice(0, PAGE_SIZE)
  const lastItem = items.at(-1)
  const hasNextPage = rows.length > PAGE_SIZE
  return {
    items,
    nextCursor: hasNextPage && lastItem ? encodeCursor(lastItem) : null,
  }
}
