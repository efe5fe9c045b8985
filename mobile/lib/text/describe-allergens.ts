import type { Allergen } from '@second-steep/domain/menu-attributes'
import { t } from 'i18next'

/** "Contains milk, gluten", or undefined without allergens. */
export function describeAllergens(allergens: Allergen[]): string | undefined {
  if (allergens.length === 0) return undefined
  const names = allergens.map((allergen) => t(`item:allergen.${allergen}`))
  return t('item:contains', { allergens: names.join(', ') })
}
