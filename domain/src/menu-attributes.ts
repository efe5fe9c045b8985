export const REWARD_CLASSES = ['drink', 'treat'] as const
export type RewardClass = (typeof REWARD_CLASSES)[number]

export const DIETS = ['vegan', 'glutenFree', 'caffeineFree'] as const
export type Diet = (typeof DIETS)[number]

export const ALLERGENS = [
  'milk',
  'egg',
  'gluten',
  'soy',
  'treeNuts',
  'peanuts',
  'sesame',
  'fish',
  'shellfish',
] as const
export type Allergen = (typeof ALLERGENS)[number]
