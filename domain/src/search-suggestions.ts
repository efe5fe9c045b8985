import { distance } from 'fastest-levenshtein'

import {
  buildSearchIndex,
  containsTerm,
  parseSearchTerms,
  type SearchableItem,
} from './search'
import { foldText } from './text'

const MAX_SUGGESTIONS = 3
const WORD = /[\p{L}\p{M}\p{N}]+/gu

function getMaxEditDistance(term: string): number {
  if (term.length < 3) return 0
  return term.length < 6 ? 1 : 2
}

/** Distinct lower-case words, those of names before those of descriptions. */
function listWords(items: readonly SearchableItem[]): string[] {
  const texts = [
    ...items.map(({ name }) => name),
    ...items.map(({ description }) => description),
  ]
  return [...new Set(texts.join(' ').toLowerCase().match(WORD))]
}

function findNearWords(words: string[], term: string): string[] {
  return words
    .map((word) => ({ word, editDistance: distance(term, foldText(word)) }))
    .filter(({ editDistance }) => editDistance <= getMaxEditDistance(term))
    .sort((a, b) => a.editDistance - b.editDistance)
    .map(({ word }) => word)
}

/** Near spellings of a `query` without results. Each one has results. */
export function suggestQueries(
  items: readonly SearchableItem[],
  query: string,
): string[] {
  const index = buildSearchIndex(items)
  function hasMatch(words: string[]): boolean {
    const terms = words.map(foldText)
    return index.some((fields) =>
      terms.every((term) => containsTerm(fields, term)),
    )
  }

  const typedTerms = parseSearchTerms(query)
  if (typedTerms.length === 0 || hasMatch(typedTerms)) return []

  const menuWords = listWords(items)
  let phrases: string[][] = [[]]
  for (const term of typedTerms) {
    const spellings = hasMatch([term]) ? [term] : findNearWords(menuWords, term)
    phrases = phrases
      .flatMap((phrase) => spellings.map((spelling) => [...phrase, spelling]))
      .filter(hasMatch)
      .slice(0, MAX_SUGGESTIONS)
    if (phrases.length === 0) break
  }
  return phrases.map((phrase) => phrase.join(' '))
}
