import type { ComponentProps } from 'react'
import type { UseFormRegisterReturn } from 'react-hook-form'

import { Choice, ChoiceGroup } from './choices'

interface ChoiceListProps extends Omit<
  ComponentProps<typeof ChoiceGroup>,
  'children'
> {
  type?: 'checkbox' | 'radio'
  /** Labels by value, or records whose ids are the values. */
  choices: Record<string, string> | { id: string; name: string }[]
  registration: UseFormRegisterReturn
}

export function ChoiceList({
  type = 'checkbox',
  choices,
  registration,
  ...groupProps
}: ChoiceListProps) {
  const records = Array.isArray(choices)
    ? choices
    : Object.entries(choices).map(([id, name]) => ({ id, name }))
  return (
    <ChoiceGroup {...groupProps}>
      {records.map(({ id, name }) => (
        <Choice
          key={id}
          type={type}
          label={name}
          value={id}
          {...registration}
        />
      ))}
    </ChoiceGroup>
  )
}
