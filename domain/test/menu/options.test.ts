import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { buildMenuIndex } from '../../src/menu-index'
import { buildSectionRows, filterByDiets } from '../../src/menu-sections'
import {
  findOptionProblem,
  getDefaultOptionIds,
  listAllergens,
  toggleOption,
} from '../../src/options'
import { createEntry, createOption, LATTE, MILK, SHOTS } from './menu-fixtures'

const latteWithoutWholeMilk = createEntry('Latte', {
  groups: [
    {
      ...MILK,
      options: [
        createOption('whole', 0, { available: false }),
        createOption('oat'),
      ],
    },
    SHOTS,
  ],
})

describe('getDefaultOptionIds', () => {
  test('takes the first option of required groups only', () => {
    expect(getDefaultOptionIds(LATTE)).toEqual(['whole'])
  })

  test('never substitutes a sold-out default', () => {
    expect(getDefaultOptionIds(latteWithoutWholeMilk)).toEqual([])
  })
})

test.each([
  [[], 'choiceRequired'],
  [['whole'], 'optionSoldOut'],
  [['almond'], 'optionRemoved'],
  [['oat', 'espresso', 'vanilla', 'hazelnut'], 'tooManyOptions'],
])('findOptionProblem reports %j as %s', (optionIds, expectedReason) => {
  expect(findOptionProblem(latteWithoutWholeMilk, optionIds).reason).toBe(
    expectedReason,
  )
})

describe('toggleOption', () => {
  test('replaces the choice of a required group', () => {
    expect(toggleOption(MILK, ['whole', 'vanilla'], 'oat')).toEqual([
      'vanilla',
      'oat',
    ])
  })

  test('deselects an optional choice', () => {
    expect(toggleOption(SHOTS, ['whole', 'vanilla'], 'vanilla')).toEqual([
      'whole',
    ])
  })

  test('keeps the selection valid after any presses', () => {
    const presses = LATTE.groups.flatMap((group) =>
      group.options.map(({ id }) => ({ group, id })),
    )
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...presses)), (sequence) => {
        const optionIds = sequence.reduce(
          (ids, { group, id }) => toggleOption(group, ids, id),
          ['whole'],
        )
        expect(findOptionProblem(LATTE, optionIds)).toBeNull()
        expect(optionIds).toEqual([...new Set(optionIds)])
      }),
      { seed: 51 },
    )
  })
})

test('listAllergens combines the item with its selected options', () => {
  expect(listAllergens({ ...LATTE, allergens: ['soy'] }, ['oat'])).toEqual([
    'gluten',
    'soy',
  ])
})

test("buildMenuIndex resolves groups in the item's order", () => {
  const items = [{ id: 'latte', modifierGroupIds: ['shots', 'milk'] }]
  const menuIndex = buildMenuIndex({ items, modifierGroups: [MILK, SHOTS] })
  expect(menuIndex.get('latte').groups).toEqual([SHOTS, MILK])
})

test('buildSectionRows groups entries under their category', () => {
  const tea = createEntry('Sencha', { category: 'Tea' })
  const mocha = createEntry('Mocha')
  expect(buildSectionRows([LATTE, tea, mocha])).toEqual([
    'Coffee',
    LATTE,
    mocha,
    'Tea',
    tea,
  ])
})

test('filterByDiets requires every diet', () => {
  const toast = createEntry('Toast', { diets: ['vegan'] })
  const mochi = createEntry('Mochi', { diets: ['vegan', 'glutenFree'] })
  expect(filterByDiets([toast, mochi], ['vegan', 'glutenFree'])).toEqual([
    mochi,
  ])
})
