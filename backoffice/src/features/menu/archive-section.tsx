import { formatCents } from '@second-steep/domain/money'
import type { ReactNode } from 'react'
import { IoArchiveOutline, IoArrowUndoOutline } from 'react-icons/io5'

import { type MenuCollection, useRestoreRecord } from '../../api/menu'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { EmptyState } from '../../components/empty-state'
import { formatCount } from '../../lib/labels'
import { listCategoryItems } from './category-items'
import { ItemPicture } from './item-picture'
import type { SectionProps } from './section-props'

interface ArchivedRecord {
  id: string
  name: string
  detail: string
  picture?: ReactNode
}

interface ArchivedList {
  title: string
  collection: MenuCollection
  records: ArchivedRecord[]
}

const isArchived = (record: { isArchived: boolean }) => record.isArchived

function listArchivedRecords(menu: SectionProps['menu']): ArchivedList[] {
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
  return [
    { title: 'Items', collection: 'items', records: items },
    { title: 'Option groups', collection: 'modifier-groups', records: groups },
    { title: 'Categories', collection: 'categories', records: categories },
  ]
}

function ArchivedRow({
  collection,
  record,
}: {
  collection: MenuCollection
  record: ArchivedRecord
}) {
  const restore = useRestoreRecord(collection, record.id)
  return (
    <li className="flex items-center gap-4 py-2.5">
      {record.picture}
      <div className="min-w-0 flex-1 break-words">
        <p className="font-semibold">{record.name}</p>
        <p className="text-sm text-muted">{record.detail}</p>
      </div>
      <Button
        variant="secondary"
        icon={IoArrowUndoOutline}
        aria-label={`Restore ${record.name}`}
        isLoading={restore.isPending}
        onClick={() => restore.mutate()}
      >
        Restore
      </Button>
    </li>
  )
}

export function ArchiveSection({ menu }: SectionProps) {
  const lists = listArchivedRecords(menu).filter(
    ({ records }) => records.length > 0,
  )
  if (lists.length === 0) {
    return (
      <EmptyState
        icon={IoArchiveOutline}
        title="Nothing is archived"
        description="Archive an item, option group or category from its edit form. It waits here until you want it back."
      />
    )
  }
  return lists.map(({ title, collection, records }) => (
    <Card key={collection} title={title}>
      <ul className="-my-2.5 divide-y divide-line">
        {records.map((record) => (
          <ArchivedRow
            key={record.id}
            collection={collection}
            record={record}
          />
        ))}
      </ul>
    </Card>
  ))
}
