import {
  listActiveItems,
  omitArchived,
} from '@second-steep/domain/location-menu'
import { IoOptionsOutline } from 'react-icons/io5'

import { EmptyState } from '../../../components/empty-state'
import { useRecordEditor } from '../../../lib/use-record-editor'
import { RecordActions } from '../record-actions'
import type { SectionProps } from '../section-props'
import { SectionToolbar } from '../section-toolbar'
import { GroupCard } from './group-card'
import { GroupDialog } from './group-dialog'

export function OptionsSection({ menu, location }: SectionProps) {
  const editor = useRecordEditor(menu.modifierGroups)
  const groups = omitArchived(menu.modifierGroups)
  const items = listActiveItems(menu)
  const countItems = (groupId: string) =>
    items.filter((item) => item.modifierGroupIds.includes(groupId)).length

  return (
    <>
      <SectionToolbar addLabel="Add option group" onAdd={editor.openNew}>
        <p className="text-sm text-muted">
          Items show their groups in this order. A sold-out option is sold out
          on every item.
        </p>
      </SectionToolbar>
      {groups.length === 0 && (
        <EmptyState
          icon={IoOptionsOutline}
          title="No options yet"
          description="An owner can add a group, such as milks or sauces, and offer it on any item."
        />
      )}
      <div className="grid gap-4 lg:grid-cols-2">
        {groups.map((group) => (
          <GroupCard
            key={group.id}
            group={group}
            itemCount={countItems(group.id)}
            locationId={location.id}
            actions={
              <RecordActions
                collection="modifier-groups"
                record={group}
                siblings={groups}
                onEdit={editor.openRecord}
              />
            }
          />
        ))}
      </div>
      {editor.isOpen && (
        <GroupDialog group={editor.record} onClose={editor.close} />
      )}
    </>
  )
}
