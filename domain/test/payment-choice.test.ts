import { expect, test } from 'vitest'

import {
  isBelowMinimumCharge,
  resolvePaymentChoice,
} from '../src/payment-choice'

const WALLET = { method: 'wallet' }
const NEW_CARD = { method: 'card' }
const CARDS = [
  { id: 'expired', isExpired: true },
  { id: 'newer', isExpired: false },
  { id: 'older', isExpired: false },
]

const createCardChoice = (cardId) => ({ method: 'savedCard', cardId })

test.each([WALLET, NEW_CARD, createCardChoice('older')])(
  'keeps the usable preference %j',
  (choice) => {
    expect(
      resolvePaymentChoice(choice, { cards: CARDS, isWalletAvailable: true }),
    ).toEqual(choice)
  },
)

test.each([
  null,
  WALLET,
  createCardChoice('expired'),
  createCardChoice('deleted'),
])(
  'replaces the unusable preference %j with the newest valid card',
  (choice) => {
    expect(
      resolvePaymentChoice(choice, { cards: CARDS, isWalletAvailable: false }),
    ).toEqual(createCardChoice('newer'))
  },
)

test.each([
  [true, WALLET],
  [false, NEW_CARD],
])(
  'without a saved card, isWalletAvailable %s selects %j',
  (isWalletAvailable, expectedChoice) => {
    expect(
      resolvePaymentChoice(null, { cards: [], isWalletAvailable }),
    ).toEqual(expectedChoice)
  },
)

test.each([
  [0, false],
  [1, true],
  [49, true],
  [50, false],
])('isBelowMinimumCharge(%i, 50) is %s', (totalCents, expected) => {
  expect(isBelowMinimumCharge(totalCents, 50)).toBe(expected)
})
