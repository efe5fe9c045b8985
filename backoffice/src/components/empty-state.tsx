import type { ReactNode } from 'react'
import type { IconType } from 'react-icons'

interface EmptyStateProps {
  icon: IconType
  title: string
  description: string
  action?: ReactNode
}

export function EmptyState({
  icon: Icon,
  title,
  description,
  action,
}: EmptyStateProps) {
  return (
    <div className="flex flex-col items-center rounded-card bg-card px-6 py-16 text-center">
      <span className="grid size-[72px] place-items-center rounded-full bg-accent-tint text-accent-ink">
        <Icon aria-hidden size={32} />
      </span>
      <h2 className="mt-4 text-lg font-semibold">{title}</h2>
      <p className="mt-1 w-full max-w-md text-balance break-words text-sm text-muted">
        {description}
      </p>
      {action && <div className="mt-5">{action}</div>}
    </div>
  )
}
