import type { MenuEntry } from '@second-steep/domain/menu-index'
import {
  buildSearchIndex,
  parseSearchTerms,
  searchMenu,
} from '@second-steep/domain/search'
import { useEffect, useMemo } from 'react'
import { useDebounce } from 'use-debounce'

const DEBOUNCE_MS = 150

function isSearchable(text: string): boolean {
  return parseSearchTerms(text).length > 0
}

/**
 * Searches `entries` for the debounced `text`. While `text` is too short to
 * search, `query` is empty and `results` is null.
 */
export function useMenuSearch(entries: readonly MenuEntry[], text: string) {
  const [debouncedText, debounce] = useDebounce(text, DEBOUNCE_MS)

  // Clearing skips the delay, so the next search never shows the old results.
  useEffect(() => {
    if (!isSearchable(text)) debounce.flush()
  }, [text, debounce])

  const isSearching = isSearchable(text) && isSearchable(debouncedText)
  const query = isSearching ? debouncedText.trim() : ''

  // Without useMemo, the React Compiler rebuilds `index` for each `query`.
  const index = useMemo(
    () => (isSearching ? buildSearchIndex(entries) : null),
    [entries, isSearching],
  )
  const results = index && searchMenu(index, query)
  return { query, results }
}
