import { cx } from 'class-variance-authority'
import { View } from 'react-native'

import { AppText } from './app-text'

const VARIANTS = {
  neutral: { background: 'bg-fill', tone: 'muted' },
  accent: { background: 'bg-accent-tint', tone: 'accent-ink' },
  strong: { background: 'bg-accent', tone: 'on-accent' },
  success: { background: 'bg-success-tint', tone: 'success' },
  danger: { background: 'bg-danger-tint', tone: 'danger' },
} as const

export type TagVariant = keyof typeof VARIANTS

export function Tag({
  label,
  variant = 'neutral',
}: {
  label: string
  variant?: TagVariant
}) {
  const { background, tone } = VARIANTS[variant]
  return (
    <View className={cx('max-w-full rounded-full px-2.5 py-1', background)}>
      <AppText size="caption" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </View>
  )
}
