import { cx } from 'class-variance-authority'
import type { ReactNode } from 'react'

interface DetailRowProps {
  label: string
  isTotal?: boolean
  children: ReactNode
}

/** One label and value of a `dl`. */
export function DetailRow({ label, isTotal, children }: DetailRowProps) {
  return (
    <div
      className={cx(
        'flex justify-between gap-4 py-1',
        isTotal ? 'text-[17px] font-bold' : 'text-sm',
      )}
    >
      <dt className={cx('shrink-0', !isTotal && 'text-muted')}>{label}</dt>
      <dd
        className={cx(
          'min-w-0 break-words text-right',
          !isTotal && 'font-medium',
        )}
      >
        {children}
      </dd>
    </div>
  )
}
