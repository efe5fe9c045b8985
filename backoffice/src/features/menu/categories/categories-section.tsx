import { omitArchived } from '@second-steep/domain/location-menu'
import { IoAlbumsOutline } from 'react-icons/io5'

import { EmptyState } from '../../../components/empty-state'
import { formatCount } from '../../../lib/labels'
import { useRecordEditor } from '../../../lib/use-record-editor'
import { listCategoryItems } from '../category-items'
import { ItemPictureStrip } from '../item-picture'
import { RecordActions } from '../record-actions'
import type { SectionProps } from '../section-props'
import { SectionToolbar } from '../section-toolbar'
import { CategoryDialog } from './category-dialog'

export function CategoriesSection({ menu }: SectionProps) {
  const editor = useRecordEditor(menu.categories)
  const categories = omitArchived(menu.categories).map((category) => ({
    ...category,
    items: listCategoryItems(menu, category.id),
  }))

  return (
    <>
      <SectionToolbar addLabel="Add category" onAdd={editor.openNew}>
        <p className="text-sm text-muted">
          The app shows categories in this order, and hides the empty ones.
        </p>
      </SectionToolbar>
      {categories.length === 0 ? (
        <EmptyState
          icon={IoAlbumsOutline}
          title="No categories yet"
          description="Add one such as Coffee or Desserts. Each becomes a tab of the menu."
        />
      ) : (
        <ul
          aria-label="Categories"
          className="divide-y divide-line rounded-card bg-card px-5 py-2"
        >
          {categories.map((category) => (
            <li
              key={category.id}
              className="flex min-h-20 items-center gap-4 py-3"
            >
              <div className="min-w-0 flex-1">
                <p className="break-words text-base font-semibold">
                  {category.name}
                </p>
                <p className="text-sm text-muted">
                  {formatCount(category.items.length, 'item')}
                </p>
              </div>
              <ItemPictureStrip items={category.items} />
              <RecordActions
                collection="categories"
                record={category}
                siblings={categories}
                onEdit={editor.openRecord}
              />
            </li>
          ))}
        </ul>
      )}
      {editor.isOpen && (
        <CategoryDialog category={editor.record} onClose={editor.close} />
      )}
    </>
  )
}
