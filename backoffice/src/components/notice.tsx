import { cx } from 'class-variance-authority'
import type { ReactNode } from 'react'
import {
  IoAlertCircle,
  IoCheckmarkCircle,
  IoInformationCircle,
} from 'react-icons/io5'

const TONES = {
  accent: {
    Icon: IoInformationCircle,
    classes: 'bg-accent-tint text-accent-ink',
  },
  success: { Icon: IoCheckmarkCircle, classes: 'bg-success-tint text-success' },
  danger: { Icon: IoAlertCircle, classes: 'bg-danger-tint text-danger' },
}

interface NoticeProps {
  tone?: keyof typeof TONES
  title?: string
  action?: ReactNode
  children?: ReactNode
}

export function Notice({
  tone = 'accent',
  title,
  action,
  children,
}: NoticeProps) {
  const { Icon, classes } = TONES[tone]
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={cx(
        'flex shrink-0 items-center gap-3 rounded-card px-4',
        classes,
      )}
    >
      <Icon aria-hidden size={22} className="shrink-0" />
      <div className="min-w-0 flex-1 break-words py-3 text-sm text-ink">
        {title && <p className="font-semibold">{title}</p>}
        {children}
      </div>
      {action && <div className="-mr-2 py-2">{action}</div>}
    </div>
  )
}
