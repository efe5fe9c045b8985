import type { ReactNode } from 'react'
import { IoArrowUndoOutline } from 'react-icons/io5'

import { type Collection, useRestoreRecord } from '../../api/records'
import { Button } from '../../components/button'
import { Card } from '../../components/card'

interface ArchivedRecord {
  id: string
  name: string
  detail: string
  picture?: ReactNode
}

function ArchivedRow({
  collection,
  record,
}: {
  collection: Collection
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

interface ArchivedRecordsProps {
  title: string
  collection: Collection
  records: ArchivedRecord[]
}

export function ArchivedRecords({
  title,
  collection,
  records,
}: ArchivedRecordsProps) {
  if (records.length === 0) return null
  return (
    <Card title={title}>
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
  )
}
