import { cva, cx, type VariantProps } from 'class-variance-authority'
import type { ComponentProps } from 'react'
import type { IconType } from 'react-icons'
import { IoDownloadOutline } from 'react-icons/io5'

const buttonClasses = cva(
  'pressable relative inline-flex shrink-0 items-center justify-center whitespace-nowrap rounded-full font-semibold',
  {
    variants: {
      variant: {
        primary: 'bg-accent text-on-accent hover:brightness-105',
        secondary: 'bg-fill text-ink hover:bg-line',
        surface: 'bg-card text-ink hover:bg-line',
        ghost: 'text-accent-ink hover:bg-accent-tint',
        plain: 'text-muted hover:bg-fill hover:text-ink',
        brand: 'bg-matcha text-on-matcha hover:bg-matcha-fill',
        danger: 'bg-danger-tint text-danger hover:brightness-[0.98]',
      },
      size: {
        md: 'h-11 px-5 text-sm',
        lg: 'h-14 px-6 text-base',
        icon: 'size-11',
      },
    },
    defaultVariants: { variant: 'primary', size: 'md' },
  },
)

type BaseProps = ComponentProps<'button'> &
  Pick<VariantProps<typeof buttonClasses>, 'variant'>

interface ButtonProps extends BaseProps {
  size?: 'md' | 'lg'
  icon?: IconType
  isLoading?: boolean
}

export function Button({
  variant,
  size,
  icon: Icon,
  isLoading = false,
  disabled,
  className,
  children,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      className={buttonClasses({ variant, size, className })}
      {...buttonProps}
    >
      <span className={cx('flex items-center gap-2', isLoading && 'opacity-0')}>
        {Icon && <Icon aria-hidden size={18} className="shrink-0" />}
        {children}
      </span>
      {isLoading && (
        <span className="absolute size-5 animate-spin rounded-full border-2 border-current border-t-transparent" />
      )}
    </button>
  )
}

interface IconButtonProps extends Omit<BaseProps, 'children'> {
  icon: IconType
  label: string
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  className,
  ...buttonProps
}: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={buttonClasses({ variant, size: 'icon', className })}
      {...buttonProps}
    >
      <Icon aria-hidden size={20} />
    </button>
  )
}

export function DownloadLink({
  href,
  children,
}: {
  href: string
  children: string
}) {
  return (
    <a href={href} download className={buttonClasses({ className: 'gap-2' })}>
      <IoDownloadOutline aria-hidden size={18} />
      {children}
    </a>
  )
}
