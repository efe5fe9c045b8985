import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
  addRecentSearch,
  restoreRecentSearches,
} from '../../src/recent-searches'
import {
  buildSearchIndex,
  searchCategories,
  searchMenu,
} from '../../src/search'
import { splitByMatches } from '../../src/search-highlight'
import { suggestQueries } from '../../src/search-suggestions'
import { createEntry } from './menu-fixtures'

const ITEMS = [
  createEntry('Tomato Bagel'),
  createEntry('Usucha', { description: 'Just matcha and water' }),
  createEntry('Mango Matcha', { available: false }),
  createEntry('Ube Matcha'),
  createEntry('Matcha Latte', { description: 'With steamed milk' }),
  createEntry('Mocha'),
  createEntry('Cappuccino'),
  createEntry('Espresso (double)'),
  createEntry('Crème Brûlée'),
  createEntry('Baker’s Bun'),
  createEntry('Cà Phê Sữa Đá'),
]

const anyText = fc.string({ unit: 'binary' })

function searchNames(query) {
  return searchMenu(buildSearchIndex(ITEMS), query).map(({ name }) => name)
}

describe('searchMenu', () => {
  test('ranks by match position, with sold-out items after their equals', () => {
    expect(searchNames('mat')).toEqual([
      'Matcha Latte',
      'Ube Matcha',
      'Mango Matcha',
      'Usucha',
      'Tomato Bagel',
    ])
  })

  test.each([
    ['creme', 'Crème Brûlée'],
    ['CRÈME', 'Crème Brûlée'],
    ['brulee creme', 'Crème Brûlée'],
    ['cre\u0300me', 'Crème Brûlée'],
    ['\u202D creme\u00A0 brulee\n', 'Crème Brûlée'],
    ["baker's", 'Baker’s Bun'],
    ['sua da', 'Cà Phê Sữa Đá'],
    ['(double', 'Espresso (double)'],
    ['steamed latte', 'Matcha Latte'],
  ])('%j finds only %s', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName])
  })

  test.each(['((', '**', '%%', '.*', '\\\\'])(
    'treats %j as plain text',
    (query) => {
      expect(searchNames(query)).toEqual([])
    },
  )

  test.each(['', 'm', '  m '])('ignores the short query %j', (query) => {
    expect(searchNames(query)).toEqual([])
  })

  test('requires every word', () => {
    expect(searchNames('matcha bagel')).toEqual([])
  })

  test('finds any item by its own name', () => {
    fc.assert(
      fc.property(anyText, (suffix) => {
        const item = createEntry(`Tea ${suffix}`)
        expect(searchMenu(buildSearchIndex([item]), item.name)).toEqual([item])
      }),
      { seed: 31 },
    )
  })
})

test('searchCategories matches folded category names', () => {
  expect(searchCategories(['Matcha', 'Crêpes'], 'CREP')).toEqual(['Crêpes'])
})

describe('suggestQueries', () => {
  test.each([
    ['capucino', ['cappuccino']],
    ['macha', ['matcha', 'mocha']],
    ['expresso', ['espresso']],
    ['macha late', ['matcha latte']],
    ['brulle', ['brûlée']],
    ['pizza', []],
    ['((', []],
    ['matcha', []],
  ])('suggests for %j: %j', (query, expectedQueries) => {
    expect(suggestQueries(ITEMS, query)).toEqual(expectedQueries)
  })

  test('corrects one wrong letter at any position', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('cappuccino', 'espresso', 'tomato'),
        fc.nat(),
        (word, position) => {
          const typo = [...word].with(position % word.length, 'z').join('')
          expect(suggestQueries(ITEMS, typo)[0]).toBe(word)
        },
      ),
      { seed: 32 },
    )
  })
})

describe('splitByMatches', () => {
  test.each([
    ['Crème Brûlée', 'brul creme', ['Crème', 'Brûl']],
    ['Cafe\u0301 au lait', 'cafe', ['Cafe\u0301']],
    ['🍵 Souﬄé cake', 'cake', ['cake']],
    ['Banana', 'ana', ['anana']],
  ])('marks in %j the matches of %j', (text, query, expectedMatches) => {
    const matches = splitByMatches(text, query).filter(({ isMatch }) => isMatch)
    expect(matches.map((segment) => segment.text)).toEqual(expectedMatches)
  })

  test('never alters the text', () => {
    fc.assert(
      fc.property(anyText, anyText, (prefix, query) => {
        const segments = splitByMatches(prefix + query, query)
        expect(segments.map(({ text }) => text).join('')).toBe(prefix + query)
      }),
      { seed: 33 },
    )
  })
})

describe('recent searches', () => {
  test('a repeated search moves to the front', () => {
    expect(addRecentSearch(['tea', 'creme'], ' Crème ')).toEqual([
      'Crème',
      'tea',
    ])
  })

  test('only the newest six are kept', () => {
    const queries = ['q1', 'q2', 'q3', 'q4', 'q5', 'q6', 'q7']
    expect(queries.reduce(addRecentSearch, [])).toEqual([
      'q7',
      'q6',
      'q5',
      'q4',
      'q3',
      'q2',
    ])
  })

  test('damaged storage restores as no searches', () => {
    expect(restoreRecentSearches({ queries: [null] })).toEqual([])
  })
})
