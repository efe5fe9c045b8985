import { array, is, string, type } from 'superstruct'

import { parseSearchTerms } from './search'
import { foldText } from './text'

const MAX_RECENT_SEARCHES = 6

const savedSearchesStruct = type({ queries: array(string()) })

/** Puts `text` first in `queries`, unless it is too short to search. */
export function addRecentSearch(queries: string[], text: string): string[] {
  if (parseSearchTerms(text).length === 0) return queries
  const query = text.trim().replace(/\s+/g, ' ')
  const otherQueries = queries.filter(
    (other) => foldText(other) !== foldText(query),
  )
  return [query, ...otherQueries].slice(0, MAX_RECENT_SEARCHES)
}

export function restoreRecentSearches(saved: unknown): string[] {
  return is(saved, savedSearchesStruct) ? saved.queries : []
}
