import { REFERRAL_BONUS_COINS } from '@second-steep/domain/limits'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Panel } from '@/components/ui/panel'

const STEPS = ['share', 'join', 'order'] as const

export function InviteSteps() {
  const { t } = useTranslation('invite')
  return (
    <Panel title={t('steps.title')} className="gap-3">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-accent-tint">
            <AppText weight="bold" tone="accent-ink">
              {index + 1}
            </AppText>
          </View>
          <AppText className="flex-1">
            {t(`steps.${step}`, { coins: REFERRAL_BONUS_COINS })}
          </AppText>
        </View>
      ))}
    </Panel>
  )
}
