import type { MenuEntry } from '@second-steep/domain/menu-index'
import { listCategories } from '@second-steep/domain/menu-sections'
import { searchCategories } from '@second-steep/domain/search'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { PillButton } from '@/components/ui/pill-button'
import { useMenuListProps } from '@/hooks/menu/use-menu-list-props'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useRecentSearchesStore } from '@/stores/recent-searches.store'

import { MenuEntryRow } from './menu-entry-row'
import { MenuNotices } from './menu-notices'
import { NoMatches } from './no-matches'

interface Props {
  /** The entries that were searched. */
  entries: MenuEntry[]
  results: MenuEntry[]
  query: string
  isFiltered: boolean
  onSearch(query: string): void
  onClose(): void
  onRequestCategory(category: string): void
}

export function SearchMatches({
  entries,
  results,
  query,
  isFiltered,
  onSearch,
  onClose,
  onRequestCategory,
}: Props) {
  const { t } = useTranslation('menu')
  const listRef = useRef<FlashListRef<MenuEntry>>(null)
  const listProps = useMenuListProps()
  const addQuery = useRecentSearchesStore((state) => state.addQuery)
  const saveQuery = () => addQuery(query)
  const countLabel = t('search.count', { count: results.length })
  useAnnouncement(countLabel)

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query])

  function openCategory(category: string) {
    onClose()
    onRequestCategory(category)
  }

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MenuEntryRow entry={item} query={query} onSelect={saveQuery} />
      )}
      ListHeaderComponent={
        <>
          <MenuNotices />
          <View className="flex-row flex-wrap items-center gap-2 pb-3 pt-1">
            {results.length > 0 && (
              <AppText size="secondary" tone="muted" className="grow">
                {countLabel}
              </AppText>
            )}
            {searchCategories(listCategories(entries), query).map(
              (category) => (
                <PillButton
                  key={category}
                  label={category}
                  aria-label={t('search.goToCategory', { category })}
                  icon="arrow-forward"
                  variant="outline"
                  size="small"
                  onPress={() => openCategory(category)}
                  className="max-w-full"
                />
              ),
            )}
          </View>
        </>
      }
      ListEmptyComponent={
        <NoMatches
          entries={entries}
          query={query}
          hint={t(isFiltered ? 'search.noMatchFiltered' : 'search.noMatchHint')}
          closeLabel={t('search.browse')}
          onSearch={onSearch}
          onClose={onClose}
        />
      }
      {...listProps}
    />
  )
}
