import type { MenuItem } from '@second-steep/domain/contracts/menu'
import type { Allergen, Diet } from '@second-steep/domain/menu-attributes'

export const ALLERGEN_NAMES: Record<Allergen, string> = {
  milk: 'Milk',
  egg: 'Egg',
  gluten: 'Gluten',
  soy: 'Soy',
  treeNuts: 'Tree nuts',
  peanuts: 'Peanuts',
  sesame: 'Sesame',
  fish: 'Fish',
  shellfish: 'Shellfish',
}

export const DIET_NAMES: Record<Diet, string> = {
  vegan: 'Vegan',
  glutenFree: 'Gluten-free',
  caffeineFree: 'Caffeine-free',
}

export const REWARD_CLASS_NAMES: Record<MenuItem['rewardClass'], string> = {
  drink: 'Free drink',
  treat: 'Free treat',
  none: 'Not a reward',
}

export function formatAllergens(allergens: Allergen[]): string {
  if (allergens.length === 0) return 'No allergens listed'
  const names = allergens.map((allergen) => ALLERGEN_NAMES[allergen])
  return `Contains ${names.join(', ').toLowerCase()}`
}
