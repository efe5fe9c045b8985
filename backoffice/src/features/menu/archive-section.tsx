import { formatCents } from '@second-steep/domain/money'
import { IoArchiveOutline } from 'react-icons/io5'

import { EmptyState } from '../../components/empty-state'
import { formatCount } from '../../lib/labels'
import { ArchivedRecords } from '../records/archived-records'
import { listCategoryItems } from './category-items'
import { ItemPicture } from './item-picture'
import type { SectionProps } from './section-props'

const isArchived = (record: { isArchived: boolean }) => record.isArchived

export function ArchiveSection({ menu }: SectionProps) {
  const categories = menu.categories.filter(isArchived).map((category) => ({
    ...category,
    detail: formatCount(listCategoryItems(menu, category.id).length, 'item'),
  }))
  const items = menu.items.filter(isArchived).map((item) => ({
    ...item,
    detail: categories.some(({ id }) => id === item.categoryId)
      ? `Stays off the menu until ${item.category} is restored too`
      : `${item.category} · ${formatCents(item.priceCents)}`,
    picture: <ItemPicture item={item} />,
  }))
  const groups = menu.modifierGroups.filter(isArchived).map((group) => ({
    ...group,
    detail: group.options.map(({ name }) => name).join(', '),
  }))

  if (items.length + groups.length + categories.length === 0) {
    return (
      <EmptyState
        icon={IoArchiveOutline}
        title="Nothing is archived"
        description="Archive an item, option group or category from its edit form. It waits here until you want it back."
      />
    )
  }
  return (
    <>
      <ArchivedRecords title="Items" collection="items" records={items} />
      <ArchivedRecords
        title="Option groups"
        collection="modifier-groups"
        records={groups}
      />
      <ArchivedRecords
        title="Categories"
        collection="categories"
        records={categories}
      />
    </>
  )
}
