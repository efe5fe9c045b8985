import { View } from 'react-native'

import { useAnnouncement } from '@/hooks/use-announcement'

import { AppText } from './app-text'
import { Icon } from './icon'

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} tone="danger" />
      <AppText size="secondary" tone="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  )
}
