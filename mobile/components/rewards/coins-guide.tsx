import { COINS_PER_DOLLAR } from '@second-steep/domain/coins'
import {
  MAX_REWARD_LINES,
  REFERRAL_BONUS_COINS,
} from '@second-steep/domain/limits'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { IconTile } from '@/components/ui/icon-tile'
import { Panel } from '@/components/ui/panel'
import { SectionHead } from '@/components/ui/section-head'

const TOPICS = [
  { topic: 'earn', icon: 'cafe-outline' },
  { topic: 'spend', icon: 'gift-outline' },
  { topic: 'tiers', icon: 'ribbon-outline' },
  { topic: 'invite', icon: 'people-outline' },
] as const

const RULE_VALUES = {
  rate: COINS_PER_DOLLAR,
  limit: MAX_REWARD_LINES,
  bonus: REFERRAL_BONUS_COINS,
}

export function CoinsGuide() {
  const { t } = useTranslation('rewards')
  return (
    <View>
      <SectionHead title={t('guide.title')} />
      <Panel className="gap-4">
        {TOPICS.map(({ topic, icon }) => (
          <View key={topic} className="flex-row gap-3">
            <IconTile icon={icon} />
            <View className="flex-1 gap-0.5">
              <AppText weight="semibold">
                {t(`guide.${topic}.title`, RULE_VALUES)}
              </AppText>
              <AppText size="secondary" tone="muted">
                {t(`guide.${topic}.detail`, RULE_VALUES)}
              </AppText>
            </View>
          </View>
        ))}
      </Panel>
    </View>
  )
}
