import { createLineDraft } from '../../src/bag'
import { getDefaultOptionIds } from '../../src/options'
import { priceEntry } from '../../src/pricing'

export function createOption(id, priceDeltaCents = 0, fields = {}) {
  return {
    id,
    name: id,
    priceDeltaCents,
    allergens: [],
    available: true,
    ...fields,
  }
}

export function createEntry(name, fields = {}) {
  return {
    id: name,
    name,
    description: '',
    category: 'Coffee',
    priceCents: 450,
    thumbnailUrl: null,
    rewardClass: 'drink',
    allergens: [],
    diets: [],
    available: true,
    groups: [],
    ...fields,
  }
}

export function createMenuIndex(...entries) {
  return new Map(entries.map((entry) => [entry.id, entry]))
}

export const MILK = {
  id: 'milk',
  name: 'Milk',
  required: true,
  maxSelect: 1,
  options: [
    createOption('whole', 0, { allergens: ['milk'] }),
    createOption('oat', 70, { allergens: ['gluten'] }),
  ],
}

export const SHOTS = {
  id: 'shots',
  name: 'Shots',
  required: false,
  maxSelect: 2,
  options: [
    createOption('espresso', 90),
    createOption('vanilla', 60),
    createOption('hazelnut', 60),
  ],
}

export const LATTE = createEntry('Latte', { groups: [MILK, SHOTS] })
export const COOKIE = createEntry('Cookie', {
  priceCents: 200,
  rewardClass: 'treat',
})

export const REWARDS = [
  { id: 'drink', rewardClass: 'drink', costCoins: 100 },
  { id: 'treat', rewardClass: 'treat', costCoins: 150 },
]

export function createLine(id, entry, selection = {}) {
  const pricing = priceEntry(
    entry,
    { qty: 1, optionIds: getDefaultOptionIds(entry), ...selection },
    REWARDS,
  )
  return { ...createLineDraft(pricing.line), id }
}
