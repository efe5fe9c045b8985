import { type Expression, sql, type SqlBool } from 'kysely'

const TRIGRAM = /[a-z0-9]{3}/

/**
 * Whether `column` has `word` as a substring. Only `like` uses a trigram index,
 * but for a word without a trigram it reads that whole index and its table.
 */
export function containsWord(
  column: string,
  word: string,
): Expression<SqlBool> {
  if (!TRIGRAM.test(word)) return sql`strpos(${sql.ref(column)}, ${word}) > 0`
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`
  return sql`${sql.ref(column)} like ${pattern}`
}
