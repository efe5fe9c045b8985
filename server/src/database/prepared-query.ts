import {
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
  sql,
} from 'kysely'

import type { Database } from './database'
import { registerStatement } from './statement-names'

/** One SQL parameter for each property of `Values`. */
export type Placeholders<Values> = {
  [Key in keyof Values]: RawBuilder<Values[Key]>
}

class Placeholder {
  constructor(readonly key: string) {}
}

function createPlaceholders<Values extends object>(values: Values) {
  return Object.fromEntries(
    Object.keys(values).map((key) => [key, sql.val(new Placeholder(key))]),
  ) as Placeholders<Values>
}

/**
 * Returns a function that runs a query as the prepared statement `name`.
 * `buildQuery` runs once, so every call must pass the same keys in `values`.
 * It must list a table's columns: PostgreSQL rejects a prepared `select *` once
 * a migration by another process has added a column.
 */
export function prepareQuery<Values extends Record<string, unknown>, Row>(
  name: string,
  buildQuery: (
    database: Database,
    placeholders: Placeholders<Values>,
  ) => Compilable<Row>,
): (database: Database, values: Values) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined

  return async (database, values) => {
    if (!compiledQuery) {
      compiledQuery = buildQuery(database, createPlaceholders(values)).compile()
      registerStatement(name, compiledQuery.sql)
    }
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.key] : parameter,
    )
    const { rows } = await database.executeQuery<Row>({
      ...compiledQuery,
      parameters,
    })
    return rows
  }
}
