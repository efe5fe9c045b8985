import { cx } from 'class-variance-authority'
import { View, type ViewProps } from 'react-native'

import { AppText } from './app-text'

/** A padded card. Set the spacing of its children with a `gap-*` class. */
export function Panel({
  title,
  className,
  children,
  ...props
}: ViewProps & { title?: string }) {
  return (
    <View className={cx('rounded-card bg-card p-4', className)} {...props}>
      {title ? (
        <AppText role="heading" size="input" weight="bold">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  )
}
