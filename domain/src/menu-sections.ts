import type { Diet } from './menu-attributes'
import type { MenuEntry } from './menu-index'

/** A category's name, which heads its section, or one of its entries. */
export type SectionRow = string | MenuEntry

/** Keeps the entries that suit every one of `diets`. */
export function filterByDiets(
  entries: readonly MenuEntry[],
  diets: readonly Diet[],
): MenuEntry[] {
  return entries.filter((entry) =>
    diets.every((diet) => entry.diets.includes(diet)),
  )
}

export function listCategories(entries: readonly MenuEntry[]): string[] {
  return [...new Set(entries.map(({ category }) => category))]
}

export function buildSectionRows(entries: readonly MenuEntry[]): SectionRow[] {
  return listCategories(entries).flatMap((category) => [
    category,
    ...entries.filter((entry) => entry.category === category),
  ])
}
