import { cx } from 'class-variance-authority'

import { useDelayedFlag } from '@/hooks/use-delayed-flag'
import { useIsSlow } from '@/hooks/use-is-slow'

import { AppText } from './app-text'
import { Icon, type IconName } from './icon'
import { Spinner } from './spinner'
import { Tappable } from './tappable'

const VARIANTS = {
  primary: { background: 'bg-accent', tone: 'on-accent' },
  secondary: { background: 'bg-fill', tone: 'ink' },
  outline: { background: 'border border-line bg-card', tone: 'ink' },
  dark: { background: 'bg-on-accent', tone: 'on-matcha' },
  danger: { background: 'bg-danger-tint', tone: 'danger' },
} as const

const DISABLED_VARIANT = { background: 'bg-fill', tone: 'muted' } as const

const DOUBLE_TAP_INTERVAL_MS = 500

interface Props {
  /** On a disabled button, the label says why it is disabled. */
  label: string
  'aria-label'?: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  size?: 'large' | 'small'
  icon?: IconName
  isDisabled?: boolean
  /** Ignores presses at once, and shows a spinner if the call is slow. */
  isBusy?: boolean
  /**
   * Ignores presses for DOUBLE_TAP_INTERVAL_MS after mounting, so that a double
   * tap on the control that revealed this button cannot also press it.
   */
  isIrreversible?: boolean
  className?: string
}

export function PillButton({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  isIrreversible = false,
  className,
  ...props
}: Props) {
  const isSlow = useIsSlow(isBusy)
  const hasIntervalElapsed = useDelayedFlag(
    isIrreversible,
    DOUBLE_TAP_INTERVAL_MS,
  )
  const { background, tone } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant]
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || (isIrreversible && !hasIntervalElapsed)}
      className={cx(
        'flex-row items-center justify-center gap-1.5 rounded-full py-1.5',
        size === 'large' ? 'min-h-[52px] px-5' : 'min-h-11 px-4',
        background,
        className,
      )}
      {...props}
    >
      {isSlow && <Spinner tone={tone} />}
      {!isSlow && icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText
        size={size === 'large' ? 'input' : 'body'}
        weight="bold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Tappable>
  )
}
