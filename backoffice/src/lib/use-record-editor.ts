import { useState } from 'react'

/**
 * Tracks which of `records` is open in a form. `record` is looked up on each
 * render, so it follows refetches; it is undefined for a new record.
 */
export function useRecordEditor<Row extends { id: string }>(
  records: Row[] = [],
) {
  const [target, setTarget] = useState<{ id?: string } | null>(null)
  return {
    isOpen: target !== null,
    record: records.find(({ id }) => id === target?.id),
    openNew: () => setTarget({}),
    openRecord: (id: string) => setTarget({ id }),
    close: () => setTarget(null),
  }
}
