import { cx } from 'class-variance-authority'
import type { ReactNode } from 'react'

interface CardProps {
  title?: string
  description?: string
  actions?: ReactNode
  className?: string
  children: ReactNode
}

export function Card({
  title,
  description,
  actions,
  className,
  children,
}: CardProps) {
  return (
    <section
      aria-label={title}
      className={cx('min-w-0 rounded-card bg-card p-5', className)}
    >
      {title && (
        <div className="mb-4 flex items-center justify-between gap-3">
          <div className="min-w-0">
            <h2 className="break-words text-lg font-semibold">{title}</h2>
            {description && <p className="text-sm text-muted">{description}</p>}
          </div>
          {actions && <div className="flex items-center gap-2">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  )
}
