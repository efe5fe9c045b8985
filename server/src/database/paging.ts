import {
  idSchema,
  type Page,
  timestampSchema,
} from '@second-steep/domain/contracts/common'
import { PAGE_SIZE } from '@second-steep/domain/limits'
import { type SelectQueryBuilder, sql } from 'kysely'
import * as z from 'zod'

import { Refusal } from '../http/refusal'
import type { Placeholders } from './prepared-query'

interface PagedRow {
  id: string
  createdAt: Date
}

/** A page holds the rows that sort below its bound. */
export type PageBound = { createdAt: string; id: string }

const FIRST_PAGE_BOUND: PageBound = {
  createdAt: 'infinity',
  id: '00000000-0000-0000-0000-000000000000',
}

const cursorSchema = z.tuple([timestampSchema, idSchema])

function encodeCursor({ createdAt, id }: PagedRow): string {
  return Buffer.from(`${createdAt.toISOString()} ${id}`).toString('base64url')
}

export function decodeCursor(cursor: string | undefined): PageBound {
  if (!cursor) return FIRST_PAGE_BOUND
  const fields = Buffer.from(cursor, 'base64url').toString().split(' ')
  const { data } = cursorSchema.safeParse(fields)
  if (!data) {
    throw new Refusal(
      'invalidCursor',
      "We couldn't load that page. Refresh the list.",
    )
  }
  return { createdAt: data[0], id: data[1] }
}

/** The keyset is (createdAt, id) of `table`, so inserts never shift a page. */
export function buildPageQuery<
  Schema,
  TableName extends keyof Schema & string,
  Row,
>(
  query: SelectQueryBuilder<Schema, TableName, Row>,
  table: NoInfer<TableName>,
  bound: PageBound | Placeholders<PageBound>,
) {
  const createdAt = sql.ref(`${table}.createdAt`)
  const id = sql.ref(`${table}.id`)
  return query
    .where(
      sql<boolean>`(${createdAt}, ${id}) < (${bound.createdAt}, ${bound.id})`,
    )
    .orderBy(createdAt, 'desc')
    .orderBy(id, 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
}

/** `rows` are the result of `buildPageQuery`. */
export function toPage<Row extends PagedRow>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE)
  const lastItem = items.at(-1)
  const hasNextPage = rows.length > PAGE_SIZE
  return {
    items,
    nextCursor: hasNextPage && lastItem ? encodeCursor(lastItem) : null,
  }
}

/** Returns the rows of `query` after `cursor`, newest first. */
export async function selectPage<
  Schema,
  TableName extends keyof Schema & string,
  Row extends PagedRow,
>(
  query: SelectQueryBuilder<Schema, TableName, Row>,
  table: NoInfer<TableName>,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const pageQuery = buildPageQuery(query, table, decodeCursor(cursor))
  return toPage<Row>(await pageQuery.execute())
}
