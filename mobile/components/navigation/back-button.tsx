import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RoundButton } from '@/components/ui/round-button'

export function BackButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RoundButton
      icon="chevron-back"
      label={t('back')}
      onPress={() => navigation.goBack()}
    />
  )
}
