import { cx } from 'class-variance-authority'
import type { ComponentProps } from 'react'
import { IoCloseCircle, IoSearch } from 'react-icons/io5'

import { IconButton } from './button'

interface SearchFieldProps extends Omit<ComponentProps<'input'>, 'onChange'> {
  /** Also the placeholder. */
  label: string
  value: string
  onChange: (value: string) => void
}

export function SearchField({
  label,
  value,
  onChange,
  className,
  ...inputProps
}: SearchFieldProps) {
  return (
    <div className={cx('relative min-w-0', className)}>
      <IoSearch
        aria-hidden
        size={18}
        className="pointer-events-none absolute left-4 top-1/2 -translate-y-1/2 text-muted"
      />
      <input
        type="search"
        autoComplete="off"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="block h-11 w-full appearance-none text-ellipsis rounded-input bg-card px-11 text-base placeholder:text-muted focus-visible:outline-offset-0"
        {...inputProps}
      />
      {value && (
        <div className="absolute right-0 top-0">
          <IconButton
            icon={IoCloseCircle}
            label="Clear"
            onClick={() => onChange('')}
          />
        </div>
      )}
    </div>
  )
}
