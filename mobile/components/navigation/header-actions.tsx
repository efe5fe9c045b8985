import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RoundButton } from '@/components/ui/round-button'

export function HeaderActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="flex-row gap-2">
      <RoundButton
        icon="barcode-outline"
        label={t('header.card')}
        onPress={() => navigation.navigate('Card')}
      />
      <RoundButton
        icon="person-outline"
        label={t('header.profile')}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  )
}
