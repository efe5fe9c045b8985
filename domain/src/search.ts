import type { MenuItem } from './contracts/menu'
import { countCodePoints, foldText } from './text'

const MIN_QUERY_LENGTH = 2
const WORD_CHARACTER = /[\p{L}\p{N}]/u

/** Lower ranks are listed first. */
const RANKS = { namePrefix: 0, nameWord: 1, descriptionWord: 2, midWord: 3 }

export type SearchableItem = Pick<
  MenuItem,
  'name' | 'description' | 'available'
>

interface FoldedFields {
  name: string
  description: string
}

export type SearchIndex<Item> = readonly (FoldedFields & { item: Item })[]

/** Folds every item once, so that a query only compares strings. */
export function buildSearchIndex<Item extends SearchableItem>(
  items: readonly Item[],
): SearchIndex<Item> {
  return items.map((item) => ({
    item,
    name: foldText(item.name),
    description: foldText(item.description),
  }))
}

/** The distinct folded words of `query`; empty below MIN_QUERY_LENGTH. */
export function parseSearchTerms(query: string): string[] {
  const foldedQuery = foldText(query).trim()
  if (countCodePoints(foldedQuery) < MIN_QUERY_LENGTH) return []
  return [...new Set(foldedQuery.split(/\s+/))]
}

export function findOccurrences(text: string, term: string): number[] {
  const offsets: number[] = []
  let offset = text.indexOf(term)
  while (offset !== -1) {
    offsets.push(offset)
    offset = text.indexOf(term, offset + 1)
  }
  return offsets
}

function hasWordWithPrefix(text: string, term: string): boolean {
  return findOccurrences(text, term).some(
    (offset) => !WORD_CHARACTER.test(text.charAt(offset - 1)),
  )
}

function rankTerm({ name, description }: FoldedFields, term: string): number {
  if (hasWordWithPrefix(name, term)) return RANKS.nameWord
  if (hasWordWithPrefix(description, term)) return RANKS.descriptionWord
  return RANKS.midWord
}

/** With several terms, the weakest match sets the rank. */
function rankMatch(fields: FoldedFields, terms: string[]): number {
  if (fields.name.startsWith(terms.join(' '))) return RANKS.namePrefix
  return Math.max(...terms.map((term) => rankTerm(fields, term)))
}

export function containsTerm(fields: FoldedFields, term: string): boolean {
  return fields.name.includes(term) || fields.description.includes(term)
}

/** Items containing every term, by rank, then availability, then menu order. */
export function searchMenu<Item extends SearchableItem>(
  index: SearchIndex<Item>,
  query: string,
): Item[] {
  const terms = parseSearchTerms(query)
  if (terms.length === 0) return []
  return index
    .filter((fields) => terms.every((term) => containsTerm(fields, term)))
    .map((fields) => ({ item: fields.item, rank: rankMatch(fields, terms) }))
    .sort(
      (a, b) =>
        a.rank - b.rank || Number(b.item.available) - Number(a.item.available),
    )
    .map(({ item }) => item)
}

export function searchCategories(
  categories: readonly string[],
  query: string,
): string[] {
  const terms = parseSearchTerms(query)
  if (terms.length === 0) return []
  return categories.filter((category) =>
    terms.every((term) => foldText(category).includes(term)),
  )
}
