import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { OrderingNotices } from '@/components/location/ordering-notices'

export function MenuNotices() {
  const { t } = useTranslation('menu')
  return (
    <View className="gap-2 pt-1">
      <OrderingNotices offlineMessage={t('offline')} />
    </View>
  )
}
