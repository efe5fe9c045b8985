import { useNavigation } from '@react-navigation/native'
import { COINS_PER_DOLLAR, TIERS } from '@second-steep/domain/coins'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { TierEmblem } from '@/components/rewards/tier-emblem'
import { AppText } from '@/components/ui/app-text'
import { PillButton } from '@/components/ui/pill-button'

export function SignInBanner() {
  const { t } = useTranslation(['home', 'common'])
  const navigation = useNavigation()
  return (
    <View className="gap-1 rounded-feature bg-matcha p-4">
      <AppText role="heading" size="section" weight="bold" tone="on-matcha">
        {t('signInBanner.title')}
      </AppText>
      <AppText tone="on-matcha-muted">
        {t('signInBanner.message', { rate: COINS_PER_DOLLAR })}
      </AppText>
      <View className="mt-2 flex-row items-center justify-between gap-3">
        <PillButton
          label={t('common:signIn')}
          size="small"
          onPress={() => navigation.navigate('SignIn')}
          className="min-w-28"
        />
        <View className="flex-row">
          {TIERS.map((tier) => (
            <View key={tier} className="-ml-2 rounded-full bg-matcha p-0.5">
              <TierEmblem tier={tier} size={40} />
            </View>
          ))}
        </View>
      </View>
    </View>
  )
}
