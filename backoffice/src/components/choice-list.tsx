import type { UseFormRegisterReturn } from 'react-hook-form'

import { FieldMessage } from './fields'

interface ChoiceListProps {
  label: string
  hint?: string
  error?: string
  type?: 'checkbox' | 'radio'
  /** Labels by value, or records whose ids are the values. */
  choices: Record<string, string> | { id: string; name: string }[]
  registration: UseFormRegisterReturn
}

export function ChoiceList({
  label,
  hint,
  error,
  type = 'checkbox',
  choices,
  registration,
}: ChoiceListProps) {
  const records = Array.isArray(choices)
    ? choices
    : Object.entries(choices).map(([id, name]) => ({ id, name }))

  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 text-sm font-semibold">{label}</legend>
      <div className="flex flex-wrap gap-2">
        {records.map(({ id, name }) => (
          <label
            key={id}
            className="pressable flex min-h-11 max-w-full cursor-pointer items-center gap-2.5 rounded-input border border-line px-3.5 text-sm font-medium has-[:checked]:border-accent has-[:checked]:bg-accent-tint"
          >
            <input
              type={type}
              value={id}
              className="size-[18px] shrink-0 accent-accent-ink"
              {...registration}
            />
            <span className="min-w-0 break-words">{name}</span>
          </label>
        ))}
      </div>
      <FieldMessage hint={hint} error={error} />
    </fieldset>
  )
}
