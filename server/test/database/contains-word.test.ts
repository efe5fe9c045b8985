import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { startTestServer } from '../../../test/support/test-server'
import { containsWord } from '../../src/database/contains-word'

const { database } = await startTestServer()

test.each([
  ['matcha', 'at', true],
  ['matcha', 'atch', true],
  ['抹茶ラテ', '茶ラテ', true],
  ['100% cocoa', '100%', true],
  ['matcha', 'mat%a', false],
  ['matcha', 'mat_ha', false],
  ['matcha', 'mat\\', false],
])('"%s" contains "%s": %s', async (text, word, isMatch) => {
  const { rows } = await sql`
    select ${containsWord('name', word)} as is_match
    from (values (${text})) as item (name)
  `.execute(database)

  expect(rows).toEqual([{ isMatch }])
})
