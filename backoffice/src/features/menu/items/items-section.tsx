import { buildLocationMenu } from '@second-steep/domain/location-menu'
import { buildMenuIndex } from '@second-steep/domain/menu-index'
import { useMemo, useState } from 'react'

import { Card } from '../../../components/card'
import { SearchField } from '../../../components/search-field'
import { Switch } from '../../../components/switch'
import { useRecordEditor } from '../../../lib/use-record-editor'
import { useShell } from '../../../shell/shell-context'
import type { SectionProps } from '../section-props'
import { SectionToolbar } from '../section-toolbar'
import { ItemDialog } from './item-dialog'
import { ItemRow } from './item-row'
import { MatchingOptions } from './matching-options'
import { NoItems } from './no-items'
import { filterItems, filterOptions } from './stock-filter'

export function ItemsSection({ menu, location }: SectionProps) {
  const { isOwner } = useShell()
  const [searchText, setSearchText] = useState('')
  const [isSoldOutOnly, setIsSoldOutOnly] = useState(false)
  const editor = useRecordEditor(menu.items)
  const menuIndex = useMemo(
    () => buildMenuIndex(buildLocationMenu(menu, location.id)),
    [menu, location.id],
  )

  const filter = { searchText, isSoldOutOnly }
  const isSearching = searchText.trim() !== ''
  const visibleOptions =
    isSearching || isSoldOutOnly ? filterOptions(menu, location.id, filter) : []
  const visibleItems = filterItems(menu, menuIndex, filter).filter(
    ({ id }) => isOwner || menuIndex.has(id),
  )
  const categories = menu.categories
    .map((category) => ({
      ...category,
      items: visibleItems.filter((item) => item.categoryId === category.id),
    }))
    .filter(({ items }) => items.length > 0)

  function clearFilters() {
    setSearchText('')
    setIsSoldOutOnly(false)
  }

  return (
    <>
      <SectionToolbar addLabel="Add item" onAdd={editor.openNew}>
        <SearchField
          label="Search items and options"
          value={searchText}
          onChange={setSearchText}
          className="w-96"
        />
        <Switch
          label="Only sold out"
          checked={isSoldOutOnly}
          onChange={setIsSoldOutOnly}
        />
      </SectionToolbar>
      {categories.length + visibleOptions.length === 0 && (
        <NoItems
          isSearching={isSearching}
          isSoldOutOnly={isSoldOutOnly}
          onClearFilters={clearFilters}
        />
      )}
      {categories.map(({ id, name, items }) => (
        <Card key={id} title={name}>
          <ul className="-my-2.5 divide-y divide-line">
            {items.map((item) => (
              <ItemRow
                key={item.id}
                item={item}
                entry={menuIndex.get(item.id)}
                siblings={items}
                locationId={location.id}
                onEdit={editor.openRecord}
              />
            ))}
          </ul>
        </Card>
      ))}
      <MatchingOptions options={visibleOptions} locationId={location.id} />
      {editor.isOpen && (
        <ItemDialog menu={menu} item={editor.record} onClose={editor.close} />
      )}
    </>
  )
}
