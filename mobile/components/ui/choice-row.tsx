import { cx } from 'class-variance-authority'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from './icon'
import { RowLabel } from './row-label'
import { Tappable } from './tappable'

interface MarkProps {
  role?: 'radio' | 'checkbox'
  isChecked: boolean
}

interface Props extends MarkProps, PropsWithChildren {
  label: string
  onPress(): void
  detail?: string
  trailing?: ReactNode
  isDisabled?: boolean
}

function ChoiceMark({ role, isChecked }: MarkProps) {
  return (
    <View
      className={cx(
        'h-5 w-5 items-center justify-center',
        role === 'radio' ? 'rounded-full' : 'rounded-box',
        isChecked ? 'bg-accent-ink' : 'border-2 border-outline',
      )}
    >
      {isChecked && role === 'radio' && (
        <View className="h-2 w-2 rounded-full bg-card" />
      )}
      {isChecked && role === 'checkbox' && (
        <Icon name="checkmark" size={16} tone="card" />
      )}
    </View>
  )
}

/** A bordered radio or checkbox row. `children` are drawn under the label. */
export function ChoiceRow({
  role = 'radio',
  label,
  detail,
  trailing,
  isChecked,
  isDisabled = false,
  onPress,
  children,
}: Props) {
  return (
    <Tappable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      className={cx(
        'min-h-12 flex-row items-center gap-3 rounded-field border px-3.5 py-2.5',
        isChecked ? 'border-accent bg-accent-tint' : 'border-line',
      )}
    >
      <View className={isDisabled ? 'opacity-40' : 'opacity-100'}>
        <ChoiceMark role={role} isChecked={isChecked} />
      </View>
      <RowLabel
        label={label}
        detail={detail}
        weight={isChecked ? 'semibold' : 'regular'}
        tone={isDisabled ? 'muted' : 'ink'}
      >
        {children}
      </RowLabel>
      {trailing}
    </Tappable>
  )
}
