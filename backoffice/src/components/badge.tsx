import { cva, type VariantProps } from 'class-variance-authority'
import type { ReactNode } from 'react'
import type { IconType } from 'react-icons'

const badgeClasses = cva(
  'inline-flex shrink-0 items-center gap-1 whitespace-nowrap rounded-full px-2.5 py-1 text-xs font-semibold',
  {
    variants: {
      tone: {
        neutral: 'bg-fill text-muted',
        accent: 'bg-accent-tint text-accent-ink',
        success: 'bg-success-tint text-success',
        danger: 'bg-danger-tint text-danger',
        critical: 'bg-danger text-card',
      },
    },
    defaultVariants: { tone: 'neutral' },
  },
)

interface BadgeProps extends VariantProps<typeof badgeClasses> {
  icon?: IconType
  children: ReactNode
}

export function Badge({ tone, icon: Icon, children }: BadgeProps) {
  return (
    <span className={badgeClasses({ tone })}>
      {Icon && <Icon aria-hidden size={14} />}
      {children}
    </span>
  )
}
