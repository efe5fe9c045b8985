import { cx } from 'class-variance-authority'
import type { ReactNode } from 'react'

interface PageProps {
  title: string
  description?: string
  actions?: ReactNode
  /** Fills the viewport, for content that scrolls on its own. */
  isFullHeight?: boolean
  children: ReactNode
}

export function Page({
  title,
  description,
  actions,
  isFullHeight,
  children,
}: PageProps) {
  return (
    <div
      className={cx(
        'mx-auto flex w-full flex-col gap-4 px-4 pt-5 xl:px-6',
        isFullHeight ? 'h-full pb-3' : 'max-w-[1280px] pb-10',
      )}
    >
      <title>{`${title} · Second Steep`}</title>
      <header className="flex min-h-11 shrink-0 flex-wrap items-center justify-between gap-3">
        <div className="flex-1">
          <h1 className="text-2xl font-bold">{title}</h1>
          {description && <p className="text-sm text-muted">{description}</p>}
        </div>
        <div className="flex flex-wrap items-center gap-2">{actions}</div>
      </header>
      {children}
    </div>
  )
}
