import { useScrollToTop } from '@react-navigation/native'
import type { MenuEntry } from '@second-steep/domain/menu-index'
import {
  buildSectionRows,
  listCategories,
  type SectionRow,
} from '@second-steep/domain/menu-sections'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { SectionHead } from '@/components/ui/section-head'
import { useCategoryScroll } from '@/hooks/menu/use-category-scroll'
import { useMenuListProps } from '@/hooks/menu/use-menu-list-props'
import { getRowKey, getRowType } from '@/lib/list-rows'

import { CategoryTabs } from './category-tabs'
import { MenuEntryRow } from './menu-entry-row'
import { MenuNotices } from './menu-notices'

function renderRow({ item: row }: { item: SectionRow }) {
  return typeof row === 'string' ? (
    <SectionHead title={row} />
  ) : (
    <MenuEntryRow entry={row} />
  )
}

export interface CategoryRequestProps {
  /** A category to scroll to. The list clears it once it has been handled. */
  requestedCategory: string | undefined
  onRequestCategory(category: string | undefined): void
}

export function MenuSections({
  entries,
  requestedCategory,
  onRequestCategory,
}: CategoryRequestProps & { entries: MenuEntry[] }) {
  const rows = buildSectionRows(entries)
  const categories = listCategories(entries)
  const { listRef, currentCategory, handleScroll, jumpToCategory } =
    useCategoryScroll(rows, categories)
  const [isLoaded, setIsLoaded] = useState(false)
  const listProps = useMenuListProps()
  useScrollToTop(listRef)

  useEffect(() => {
    if (!isLoaded || !requestedCategory) return
    void jumpToCategory(requestedCategory)
    onRequestCategory(undefined)
  }, [isLoaded, requestedCategory, jumpToCategory, onRequestCategory])

  return (
    <>
      <View className="pb-1">
        <CategoryTabs
          categories={categories}
          selectedCategory={currentCategory}
          onSelect={jumpToCategory}
        />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={MenuNotices}
        onLoad={() => setIsLoaded(true)}
        onScroll={handleScroll}
        {...listProps}
      />
    </>
  )
}
