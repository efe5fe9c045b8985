import { cx } from 'class-variance-authority'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { AppText } from './app-text'
import { BaseInput } from './base-input'
import { FieldError } from './field-error'
import type { BaseInputProps } from './text-input-context'

export interface TextFieldProps extends BaseInputProps {
  label: string
  /** Shown opposite the label, such as "Optional" or a character counter. */
  note?: string
  error?: string
  leading?: ReactNode
}

export function TextField({
  label,
  note,
  error,
  leading,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false)
  const validBorder = isFocused ? 'border-accent-ink' : 'border-line'
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <AppText weight="semibold" className="shrink">
          {label}
        </AppText>
        {note ? (
          <AppText size="secondary" tone="muted">
            {note}
          </AppText>
        ) : null}
      </View>
      <View
        className={cx(
          'min-h-[52px] flex-row items-center gap-2 rounded-field border bg-card px-3.5',
          error ? 'border-danger' : validBorder,
        )}
      >
        {leading}
        <BaseInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  )
}
