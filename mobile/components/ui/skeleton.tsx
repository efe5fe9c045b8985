import { cx } from 'class-variance-authority'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DelayedSpinner } from './spinner'

/** A grey shape; `className` sets its size and corner radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={cx('bg-fill', className)} />
}

/** Wraps a loading state's shapes, and adds a spinner if loading is slow. */
export function SkeletonGroup({
  className,
  children,
}: PropsWithChildren<{ className?: string }>) {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="status"
      aria-label={t('loading')}
      className={className}
    >
      {children}
      <View className="absolute inset-0 max-h-64 items-center justify-center">
        <DelayedSpinner />
      </View>
    </View>
  )
}
