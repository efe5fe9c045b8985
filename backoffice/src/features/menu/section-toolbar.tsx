import type { ReactNode } from 'react'
import { IoAdd } from 'react-icons/io5'

import { Button } from '../../components/button'
import { useShell } from '../../shell/shell-context'

interface SectionToolbarProps {
  addLabel: string
  onAdd: () => void
  children: ReactNode
}

export function SectionToolbar({
  addLabel,
  onAdd,
  children,
}: SectionToolbarProps) {
  const { isOwner } = useShell()
  return (
    <div className="flex min-h-11 items-center gap-4">
      {children}
      {isOwner && (
        <Button icon={IoAdd} className="ml-auto" onClick={onAdd}>
          {addLabel}
        </Button>
      )}
    </div>
  )
}
