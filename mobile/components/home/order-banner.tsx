import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import heroPicture from '@/assets/hero.webp'
import { AppText } from '@/components/ui/app-text'
import { PillButton } from '@/components/ui/pill-button'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useOpenTab } from '@/hooks/use-open-tab'

export function OrderBanner() {
  const { t } = useTranslation('home')
  const openTab = useOpenTab()
  const isCompact = useIsCompact()
  return (
    <View className="aspect-[2/1] w-full overflow-hidden rounded-feature">
      <Image
        accessibilityLabel=""
        source={heroPicture}
        contentPosition="right"
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 items-start justify-between p-4">
        <AppText
          size={isCompact ? 'header' : 'title'}
          weight="bold"
          tone="on-accent"
          // A larger title would overlap the drinks in the picture.
          maxFontSizeMultiplier={1.2}
        >
          {t('banner.title')}
        </AppText>
        <PillButton
          label={t('banner.action')}
          variant="dark"
          size="small"
          onPress={() => openTab('Menu')}
        />
      </View>
    </View>
  )
}
