import { cx } from 'class-variance-authority'
import { View, type ViewProps } from 'react-native'

import { AppText } from './app-text'
import { Icon } from './icon'
import { Tappable } from './tappable'

const BACKGROUNDS = { card: 'bg-card', fill: 'bg-fill' }

interface Props extends Pick<ViewProps, 'onLayout' | 'className'> {
  label: string
  isSelected: boolean
  onPress(): void
  /** A tab needs a `tablist` parent, and a radio a `radiogroup`. */
  role?: 'tab' | 'radio' | 'checkbox'
  background?: keyof typeof BACKGROUNDS
}

export function Chip({
  label,
  isSelected,
  role = 'tab',
  background = 'card',
  className,
  ...props
}: Props) {
  return (
    <Tappable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'tab' ? undefined : isSelected}
      className={cx('min-h-11 min-w-11 justify-center', className)}
      {...props}
    >
      <View
        className={cx(
          'min-h-9 flex-row items-center justify-center gap-1 rounded-full px-3.5 py-1',
          isSelected ? 'bg-accent' : BACKGROUNDS[background],
        )}
      >
        {role === 'checkbox' && isSelected && (
          <Icon name="checkmark" size={16} tone="on-accent" />
        )}
        <AppText
          size="secondary"
          weight={isSelected ? 'bold' : 'medium'}
          tone={isSelected ? 'on-accent' : 'ink'}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  )
}
