import { cx } from 'class-variance-authority'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { useAnnouncement } from '@/hooks/use-announcement'

import { AppText } from './app-text'
import { Icon, type IconName } from './icon'

const VARIANTS = {
  info: {
    background: 'bg-accent-tint',
    tone: 'accent-ink',
    icon: 'information-circle',
  },
  success: {
    background: 'bg-success-tint',
    tone: 'success',
    icon: 'checkmark-circle',
  },
  danger: {
    background: 'bg-danger-tint',
    tone: 'danger',
    icon: 'alert-circle',
  },
} as const

interface Props extends PropsWithChildren {
  title: string
  message?: string
  variant?: keyof typeof VARIANTS
  icon?: IconName
  /** A TextButton or RoundButton, beside the title. */
  action?: ReactNode
}

/** A message that stays on screen. `children` are drawn under the text. */
export function Notice({
  title,
  message,
  variant = 'info',
  icon,
  action,
  children,
}: Props) {
  const style = VARIANTS[variant]
  useAnnouncement(message ? `${title}. ${message}` : title)
  return (
    <View
      role={variant === 'danger' ? 'alert' : 'status'}
      className={cx('flex-row gap-2.5 rounded-card p-3.5', style.background)}
    >
      <Icon name={icon ?? style.icon} tone={style.tone} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-start gap-3">
          <AppText weight="semibold" className="flex-1">
            {title}
          </AppText>
          {action ? <View className="-my-3">{action}</View> : null}
        </View>
        {message ? <AppText size="secondary">{message}</AppText> : null}
        {children}
      </View>
    </View>
  )
}
