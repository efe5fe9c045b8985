import type { ComponentProps, PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { RowLabel } from '@/components/ui/row-label'
import { Tappable } from '@/components/ui/tappable'

interface Props extends ComponentProps<typeof IconTile> {
  label: string
  detail?: string
}

/** `children` are drawn at the end of the row. */
export function IconRow({
  icon,
  variant,
  label,
  detail,
  children,
}: PropsWithChildren<Props>) {
  return (
    <View className="min-h-12 flex-row items-center gap-3 py-1">
      <IconTile icon={icon} variant={variant} />
      <RowLabel
        label={label}
        detail={detail}
        tone={variant === 'danger' ? 'danger' : 'ink'}
      />
      {children}
    </View>
  )
}

interface ButtonProps extends Props {
  'aria-label'?: string
  trailingIcon?: IconName
  onPress(): void
}

export function IconRowButton({
  'aria-label': ariaLabel,
  trailingIcon = 'chevron-forward',
  onPress,
  ...rowProps
}: ButtonProps) {
  return (
    <Tappable role="button" aria-label={ariaLabel} onPress={onPress}>
      <IconRow {...rowProps}>
        <Icon name={trailingIcon} size={18} tone="muted" />
      </IconRow>
    </Tappable>
  )
}
