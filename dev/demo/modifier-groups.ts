import type { ModifierGroupInput } from '@second-steep/domain/contracts/staff/menu-input'

export const DEMO_MODIFIER_GROUPS = [
  {
    name: 'Milk',
    required: true,
    maxSelect: 1,
    options: [
      { name: 'Whole milk', priceDeltaCents: 0, allergens: ['milk'] },
      { name: 'Oat milk', priceDeltaCents: 70, allergens: ['gluten'] },
      { name: 'Almond milk', priceDeltaCents: 70, allergens: ['treeNuts'] },
      { name: 'Soy milk', priceDeltaCents: 50, allergens: ['soy'] },
    ],
  },
  {
    name: 'Matcha',
    required: true,
    maxSelect: 1,
    options: [
      { name: 'House matcha', priceDeltaCents: 0 },
      { name: 'Ceremonial matcha', priceDeltaCents: 120 },
    ],
  },
  {
    name: 'Shots',
    required: false,
    maxSelect: 2,
    options: [
      { name: 'Extra shot', priceDeltaCents: 90 },
      { name: 'Vanilla shot', priceDeltaCents: 60 },
      { name: 'Hazelnut shot', priceDeltaCents: 60, allergens: ['treeNuts'] },
    ],
  },
  {
    name: 'Sauce',
    required: true,
    maxSelect: 1,
    options: [
      { name: 'Chilli jam', priceDeltaCents: 0 },
      { name: 'Herb ranch', priceDeltaCents: 0, allergens: ['milk', 'egg'] },
      { name: 'Miso mayo', priceDeltaCents: 50, allergens: ['egg', 'soy'] },
    ],
  },
  {
    name: 'Sweet sauce',
    required: false,
    maxSelect: 2,
    options: [
      { name: 'Berry sauce', priceDeltaCents: 60 },
      { name: 'Salted caramel', priceDeltaCents: 60, allergens: ['milk'] },
      { name: 'Hot fudge', priceDeltaCents: 60, allergens: ['milk', 'soy'] },
    ],
  },
] as const satisfies ModifierGroupInput[]

export type DemoGroupName = (typeof DEMO_MODIFIER_GROUPS)[number]['name']
