import type { PostgresPool, PostgresPoolClient } from 'kysely'
import type pg from 'pg'

const namesByText = new Map<string, string>()

/** From now on, each connection parses `text` once and may reuse its plan. */
export function registerStatement(name: string, text: string): void {
  namesByText.set(text, name)
}

/** pg prepares a statement only if it has a name, which Kysely never passes. */
export function addStatementNames(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect()
      const query = (text: string, values: unknown[]) =>
        client.query({
          name: namesByText.get(text),
          text,
          values,
        })
      // `query` lacks the overload for cursors, which the dialect is not given.
      return { query, release: client.release } as unknown as PostgresPoolClient
    },
    end: () => pool.end(),
  }
}
