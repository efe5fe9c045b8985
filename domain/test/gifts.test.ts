import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { createGiftFormSchema } from '../src/gifts'

function parseForm(fields, coinBalance = 1200) {
  const sender = { phone: '+12025550123', coinBalance }
  return createGiftFormSchema(sender, 'US').safeParse({
    toPhone: '(202) 555-0124',
    amount: '50',
    message: '',
    ...fields,
  })
}

function listErrors(result) {
  return result.error.issues.map(({ path, message }) => [path[0], message])
}

describe('the gift form schema', () => {
  it('parses typed fields into a request', () => {
    const { data } = parseForm({ amount: ' 1,000 ', message: ' Enjoy! ' })
    expect(data).toEqual({
      toPhone: '+12025550124',
      amount: 1000,
      message: 'Enjoy!',
    })
  })

  it("rejects the sender's own number as a contact list pastes it", () => {
    const result = parseForm({ toPhone: '\u202D(202) 555-0123\u202C' })
    expect(listErrors(result)).toEqual([
      ['toPhone', "That's your own number. Enter a friend's instead."],
    ])
  })

  it.each([
    ['', 'Enter a whole number of coins.'],
    ['ten', 'Enter a whole number of coins.'],
    ['12.5', 'Enter a whole number of coins.'],
    ['9', 'The smallest gift is 10 coins.'],
    ['-50', 'The smallest gift is 10 coins.'],
    ['1201', 'You have 1,200 coins to give.'],
  ])('rejects the amount %j with its reason', (amount, expectedMessage) => {
    expect(listErrors(parseForm({ amount }))).toEqual([
      ['amount', expectedMessage],
    ])
  })

  it('explains a balance below the minimum gift', () => {
    expect(listErrors(parseForm({ amount: '10' }, -20))).toEqual([
      ['amount', 'You need at least 10 coins to send a gift.'],
    ])
  })

  it('reports an error on every invalid field at once', () => {
    const result = parseForm({ toPhone: '202', amount: '5000' })
    expect(listErrors(result).map(([field]) => field)).toEqual([
      'toPhone',
      'amount',
    ])
  })

  it('counts the message in code points', () => {
    expect(parseForm({ message: '🍵'.repeat(140) }).success).toBe(true)
    expect(parseForm({ message: '🍵'.repeat(141) }).success).toBe(false)
  })

  it('accepts exactly the amounts from 10 to the balance', () => {
    const coins = fc.integer({ min: -5, max: 30 })
    fc.assert(
      fc.property(coins, coins, (amount, coinBalance) => {
        const { success } = parseForm({ amount: String(amount) }, coinBalance)
        return success === (amount >= 10 && amount <= coinBalance)
      }),
      { seed: 1, numRuns: 300 },
    )
  })
})
