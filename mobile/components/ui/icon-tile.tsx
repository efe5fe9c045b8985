import { cx } from 'class-variance-authority'
import { View } from 'react-native'

import { Icon, type IconName } from './icon'

const VARIANTS = {
  accent: { background: 'bg-accent-tint', tone: 'accent-ink' },
  success: { background: 'bg-success-tint', tone: 'success' },
  danger: { background: 'bg-danger-tint', tone: 'danger' },
} as const

interface Props {
  icon: IconName
  variant?: keyof typeof VARIANTS
}

export function IconTile({ icon, variant = 'accent' }: Props) {
  const { background, tone } = VARIANTS[variant]
  return (
    <View
      className={cx(
        'h-10 w-10 items-center justify-center rounded-field',
        background,
      )}
    >
      <Icon name={icon} tone={tone} />
    </View>
  )
}
