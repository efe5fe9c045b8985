import { describe, expect, it } from 'vitest'

import { parseInviteCode } from '../src/invite-code'

describe('parseInviteCode', () => {
  it.each([
    ['the exact code', 'K7MQ2XWP'],
    ['lower case', 'k7mq2xwp'],
    ['spaces', ' K7MQ 2XWP\n'],
    ['a dash', 'K7MQ–2XWP'],
    ['full-width characters', 'Ｋ７ＭＱ２ＸＷＰ'],
    ['format characters', '\u202DK7MQ2XWP\u202C'],
    ['a web link', 'https://cafe.example/invite/K7MQ2XWP'],
    ['a link with a query', 'https://cafe.example/invite/k7mq2xwp/?from=chat'],
    ['an app link', 'secondsteep://invite/K7MQ2XWP'],
    ['a whole message', 'Join me! https://cafe.example/invite/K7MQ2XWP. Sam'],
  ])('reads %s', (_format, text) => {
    expect(parseInviteCode(text)).toBe('K7MQ2XWP')
  })

  it.each([
    ['empty text', ''],
    ['a short code', 'K7MQ2XW'],
    ['a long code', 'K7MQ2XWPA'],
    ['a link with a long code', 'https://cafe.example/invite/K7MQ2XWPA'],
    ['a link to another page', 'https://cafe.example/K7MQ2XWP'],
    ['markup', '<b>K7</b>'],
  ])('rejects %s', (_problem, text) => {
    expect(parseInviteCode(text)).toBeNull()
  })
})
