import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from './app-text'
import { RoundButton } from './round-button'

interface Props {
  title: string
  subtitle?: ReactNode
  onClose(): void
}

export function ModalSheetHeader({ title, subtitle, onClose }: Props) {
  const { t } = useTranslation()
  return (
    <View className="pb-2 pl-4 pr-2">
      <View className="my-2 h-1 w-10 self-center rounded-full bg-line" />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <AppText role="heading" size="heading" weight="bold">
            {title}
          </AppText>
          {subtitle}
        </View>
        <RoundButton
          icon="close"
          background="none"
          label={t('close')}
          onPress={onClose}
        />
      </View>
    </View>
  )
}
