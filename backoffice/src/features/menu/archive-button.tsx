import { useState } from 'react'
import { IoArchiveOutline } from 'react-icons/io5'

import { type MenuCollection, useArchiveRecord } from '../../api/menu'
import { Button } from '../../components/button'
import { ConfirmDialog } from '../../components/confirm-dialog'

const CONSEQUENCES: Record<MenuCollection, string> = {
  items: 'It leaves the menu at every location.',
  categories: 'It leaves the menu at every location, with all its items.',
  'modifier-groups': 'Its options are no longer offered on any item.',
}

interface ArchiveButtonProps {
  collection: MenuCollection
  record: { id: string; name: string }
  onArchived: () => void
}

export function ArchiveButton({
  collection,
  record,
  onArchived,
}: ArchiveButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false)
  const archive = useArchiveRecord(collection, record.id)
  return (
    <>
      <Button
        variant="danger"
        icon={IoArchiveOutline}
        onClick={() => setIsConfirming(true)}
      >
        Archive
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={`Archive ${record.name}?`}
          description={`${CONSEQUENCES[collection]} Past orders stay as they are, and you can restore it from Archived.`}
          confirmLabel="Archive"
          isDestructive
          onConfirm={() => archive.mutateAsync().then(onArchived)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
