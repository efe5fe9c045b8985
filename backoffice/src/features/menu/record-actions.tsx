import { IoArrowDown, IoArrowUp, IoCreateOutline } from 'react-icons/io5'

import { type MenuCollection, useReorderRecords } from '../../api/records'
import { IconButton } from '../../components/button'
import { useShell } from '../../shell/shell-context'

interface RecordActionsProps {
  collection: MenuCollection
  record: { id: string; name: string }
  /** The list that `record` is shown in, itself included. */
  siblings: { id: string }[]
  onEdit: (id: string) => void
}

/** The owner's move and edit buttons; renders nothing for a barista. */
export function RecordActions({
  collection,
  record: { id, name },
  siblings,
  onEdit,
}: RecordActionsProps) {
  const { isOwner } = useShell()
  const reorder = useReorderRecords(collection)
  if (!isOwner) return null

  const index = siblings.findIndex((sibling) => sibling.id === id)
  const previous = siblings[index - 1]
  const next = siblings[index + 1]
  return (
    <div className="-mr-2 flex shrink-0">
      <IconButton
        icon={IoArrowUp}
        label={`Move ${name} up`}
        disabled={!previous}
        onClick={() => previous && reorder.mutate([id, previous.id])}
      />
      <IconButton
        icon={IoArrowDown}
        label={`Move ${name} down`}
        disabled={!next}
        onClick={() => next && reorder.mutate([next.id, id])}
      />
      <IconButton
        icon={IoCreateOutline}
        label={`Edit ${name}`}
        variant="ghost"
        onClick={() => onEdit(id)}
      />
    </div>
  )
}
