import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'

const ACTIONS = [
  { screen: 'Gift', icon: 'paper-plane-outline', labelKey: 'actions.gift' },
  { screen: 'Invite', icon: 'people-outline', labelKey: 'actions.invite' },
] as const

export function SharingActions() {
  const { t } = useTranslation('rewards')
  const navigation = useNavigation()
  return (
    <View className="flex-row gap-3">
      {ACTIONS.map(({ screen, icon, labelKey }) => (
        <Tappable
          key={screen}
          role="button"
          onPress={() => navigation.navigate(screen)}
          className="min-h-[52px] flex-1 flex-row items-center justify-center gap-2 rounded-card bg-card p-2"
        >
          <Icon name={icon} tone="accent-ink" />
          <AppText weight="semibold" className="shrink">
            {t(labelKey)}
          </AppText>
        </Tappable>
      ))}
    </View>
  )
}
