import type { ComponentProps, ReactNode } from 'react'

import { FieldMessage } from './fields'

interface ChoiceGroupProps {
  label: string
  hint?: string
  error?: string
  children: ReactNode
}

export function ChoiceGroup({
  label,
  hint,
  error,
  children,
}: ChoiceGroupProps) {
  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 text-sm font-semibold">{label}</legend>
      <div className="flex flex-wrap gap-2">{children}</div>
      <FieldMessage hint={hint} error={error} />
    </fieldset>
  )
}

interface ChoiceProps extends Omit<ComponentProps<'input'>, 'className'> {
  type: 'checkbox' | 'radio'
  label: string
}

export function Choice({ label, ...inputProps }: ChoiceProps) {
  return (
    <label className="pressable flex min-h-11 max-w-full cursor-pointer items-center gap-2.5 rounded-input border border-line px-3.5 text-sm font-medium has-[:checked]:border-accent has-[:checked]:bg-accent-tint has-[:disabled]:opacity-50">
      <input
        className="size-[18px] shrink-0 accent-accent-ink"
        {...inputProps}
      />
      <span className="min-w-0 break-words">{label}</span>
    </label>
  )
}
