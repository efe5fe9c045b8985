import { cx } from 'class-variance-authority'

import { AppText, type AppTextProps } from './app-text'
import { Tappable } from './tappable'

interface Props extends Pick<AppTextProps, 'size' | 'tone'> {
  label: string
  'aria-label'?: string
  onPress(): void
  isDisabled?: boolean
  className?: string
}

export function TextButton({
  label,
  size = 'body',
  tone = 'accent-ink',
  isDisabled = false,
  className,
  ...props
}: Props) {
  return (
    <Tappable
      role="button"
      disabled={isDisabled}
      className={cx('min-h-11 min-w-11 justify-center', className)}
      {...props}
    >
      <AppText size={size} weight="semibold" tone={isDisabled ? 'muted' : tone}>
        {label}
      </AppText>
    </Tappable>
  )
}
