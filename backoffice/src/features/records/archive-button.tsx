import { useState } from 'react'
import { IoArchiveOutline } from 'react-icons/io5'

import { type Collection, useArchiveRecord } from '../../api/records'
import { Button } from '../../components/button'
import { ConfirmDialog } from '../../components/confirm-dialog'
import { RECORD_LABELS } from './record-labels'

interface ArchiveButtonProps {
  collection: Collection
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
          description={`${RECORD_LABELS[collection].archiveEffect} Past orders stay as they are, and you can restore it from Archived.`}
          confirmLabel="Archive"
          isDestructive
          onConfirm={() => archive.mutateAsync().then(onArchived)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
