import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { priceLine } from '../src/pricing'
import { listRewardChoices } from '../src/reward-choices'

const whole = { id: 'whole', priceDeltaCents: 0, available: true }
const oat = { id: 'oat', priceDeltaCents: 70, available: true }
const usualOatLatte = [{ itemId: 'latte', optionIds: ['oat'] }]

function createEntry(id, fields = {}) {
  return {
    id,
    priceCents: 480,
    rewardClass: 'drink',
    available: true,
    groups: [],
    ...fields,
  }
}

function createLatte(options) {
  return createEntry('latte', {
    groups: [{ id: 'milk', required: true, maxSelect: 1, options }],
  })
}

function createMenuIndex(entries) {
  return new Map(entries.map((entry) => [entry.id, entry]))
}

function listItemIds(entries, usualItemIds = []) {
  const usualItems = usualItemIds.map((itemId) => ({ itemId, optionIds: [] }))
  return listRewardChoices('drink', createMenuIndex(entries), usualItems).map(
    ({ entry }) => entry.id,
  )
}

function getLatteChoice(milkOptions, usualItems = []) {
  return listRewardChoices(
    'drink',
    createMenuIndex([createLatte(milkOptions)]),
    usualItems,
  )[0]
}

describe('the order of reward choices', () => {
  it("includes only items of the reward's class", () => {
    const entries = [
      createEntry('latte'),
      createEntry('cookie', { rewardClass: 'treat' }),
      createEntry('beans', { rewardClass: 'none' }),
    ]
    expect(listItemIds(entries, ['cookie'])).toEqual(['latte'])
  })

  it('lists usual items first, once each', () => {
    const entries = ['latte', 'mocha', 'chai'].map((id) => createEntry(id))
    expect(listItemIds(entries, ['chai', 'mocha'])).toEqual([
      'chai',
      'mocha',
      'latte',
    ])
  })

  it('lists a sold-out item last, even when it is a usual', () => {
    const entries = [
      createEntry('latte', { available: false }),
      createEntry('mocha'),
    ]
    expect(listItemIds(entries, ['latte'])).toEqual(['mocha', 'latte'])
  })

  it('omits a usual item that the location does not serve', () => {
    expect(listItemIds([createEntry('latte')], ['usucha'])).toEqual(['latte'])
  })
})

describe('the options of a reward choice', () => {
  it('uses the free defaults', () => {
    expect(getLatteChoice([whole, oat])).toMatchObject({
      status: 'ready',
      options: [whole],
      extrasCents: 0,
    })
  })

  it("keeps a usual item's last options, with their price", () => {
    expect(getLatteChoice([whole, oat], usualOatLatte)).toMatchObject({
      status: 'ready',
      options: [oat],
      extrasCents: 70,
    })
  })

  it('requires a choice when the default is paid', () => {
    expect(getLatteChoice([oat, whole]).status).toBe('needsOptions')
  })

  it('requires a choice when the default is sold out', () => {
    expect(getLatteChoice([{ ...whole, available: false }, oat]).status).toBe(
      'needsOptions',
    )
  })

  it.each([
    ['sold out', [whole, { ...oat, available: false }]],
    ['removed', [whole]],
  ])(
    'does not substitute for a usual option that is %s',
    (_state, milkOptions) => {
      expect(getLatteChoice(milkOptions, usualOatLatte)).toMatchObject({
        status: 'needsOptions',
        options: [],
      })
    },
  )

  it('prices every ready choice as checkout does', () => {
    const reward = { id: 'reward', rewardClass: 'drink', costCoins: 100 }
    const optionIdArbitrary = fc.constantFrom('whole', 'oat', 'soy')
    const optionsArbitrary = fc.uniqueArray(
      fc.record({
        id: optionIdArbitrary,
        priceDeltaCents: fc.constantFrom(0, 70),
        available: fc.boolean(),
      }),
      { selector: ({ id }) => id, minLength: 1 },
    )
    const usualItemsArbitrary = fc.array(
      fc.record({
        itemId: fc.constant('latte'),
        optionIds: fc.uniqueArray(optionIdArbitrary, { maxLength: 2 }),
      }),
      { maxLength: 1 },
    )
    fc.assert(
      fc.property(
        optionsArbitrary,
        usualItemsArbitrary,
        (milkOptions, usualItems) => {
          const { status, entry, options, extrasCents } = getLatteChoice(
            milkOptions,
            usualItems,
          )
          fc.pre(status === 'ready')
          const selection = {
            itemId: entry.id,
            qty: 1,
            optionIds: options.map(({ id }) => id),
            rewardId: reward.id,
          }
          expect(
            priceLine(selection, createMenuIndex([entry]), [reward]),
          ).toMatchObject({
            ok: true,
            line: { unitCents: extrasCents },
          })
        },
      ),
      { seed: 4 },
    )
  })
})
