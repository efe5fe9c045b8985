import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { useMember } from '@/hooks/member/use-member'
import { useLocalHour } from '@/hooks/use-local-time'
import { useIsSignedIn } from '@/stores/session.store'

function getDayPeriod(hour: number) {
  if (hour >= 4 && hour < 12) return 'morning'
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening'
}

function Greeting() {
  const { t } = useTranslation('home')
  const dayPeriod = getDayPeriod(useLocalHour())
  const firstName = useMember().data?.name?.split(/\s+/)[0]
  const greeting = t(`greeting.${dayPeriod}`)
  return (
    <AppText role="heading" size="title" weight="bold" numberOfLines={2}>
      {firstName
        ? t('greeting.named', { greeting, name: firstName })
        : greeting}
    </AppText>
  )
}

function Wordmark() {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2.5">
      <CoinGlyph size={34} />
      <AppText role="heading" size="title" weight="bold" className="shrink">
        {t('appName')}
      </AppText>
    </View>
  )
}

export function HomeHeading() {
  return useIsSignedIn() ? <Greeting /> : <Wordmark />
}
