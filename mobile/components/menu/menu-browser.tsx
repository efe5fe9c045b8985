import type { Diet } from '@second-steep/domain/menu-attributes'
import type { MenuIndex } from '@second-steep/domain/menu-index'
import {
  filterByDiets,
  listCategories,
} from '@second-steep/domain/menu-sections'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { StateMessage } from '@/components/ui/state-message'
import { useMenuSearch } from '@/hooks/menu/use-menu-search'
import { useBagStore } from '@/stores/bag.store'

import { DietFilterButton } from './diet-filter-button'
import { DietSummary } from './diet-summary'
import { MenuSearchBar } from './menu-search-bar'
import { type CategoryRequestProps, MenuSections } from './menu-sections'
import { RecentSearches } from './recent-searches'
import { SearchMatches } from './search-matches'

interface Props extends CategoryRequestProps {
  menuIndex: MenuIndex
}

export function MenuBrowser({
  menuIndex,
  requestedCategory,
  onRequestCategory,
}: Props) {
  const { t } = useTranslation('menu')
  const locationId = useBagStore((state) => state.locationId)
  const [searchText, setSearchText] = useState<string | null>(null)
  const [diets, setDiets] = useState<Diet[]>([])
  const isFiltered = diets.length > 0
  const entries = filterByDiets([...menuIndex.values()], diets)
  const { query, results } = useMenuSearch(entries, searchText ?? '')

  function closeSearch() {
    Keyboard.dismiss()
    setSearchText(null)
  }

  // A requested category overrides a search or filter that would hide it.
  if (requestedCategory) {
    if (searchText !== null) setSearchText(null)
    if (isFiltered && !listCategories(entries).includes(requestedCategory))
      setDiets([])
  }

  return (
    <>
      <MenuSearchBar
        text={searchText}
        onChangeText={setSearchText}
        onClose={closeSearch}
      >
        <DietFilterButton
          diets={diets}
          matchCount={entries.length}
          onChange={setDiets}
        />
      </MenuSearchBar>
      {isFiltered && <DietSummary diets={diets} onClear={() => setDiets([])} />}
      {searchText !== null && !results && (
        <RecentSearches onSearch={setSearchText} />
      )}
      {/* The key resets the scroll position for a new location or filter. */}
      <View key={[locationId, ...diets].join()} className="flex-1">
        {results && (
          <SearchMatches
            entries={entries}
            results={results}
            query={query}
            isFiltered={isFiltered}
            onSearch={setSearchText}
            onClose={closeSearch}
            onRequestCategory={onRequestCategory}
          />
        )}
        {!results && entries.length > 0 && (
          <MenuSections
            entries={entries}
            requestedCategory={requestedCategory}
            onRequestCategory={onRequestCategory}
          />
        )}
        {!results && entries.length === 0 && (
          <StateMessage
            icon="leaf-outline"
            title={t('search.noMatch')}
            message={t('filter.noMatchHint')}
          />
        )}
      </View>
    </>
  )
}
