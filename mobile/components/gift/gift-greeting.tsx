import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Illustration } from '@/components/illustrations/illustration'
import { AppText } from '@/components/ui/app-text'
import { RoundButton } from '@/components/ui/round-button'
import { useUnseenGift } from '@/hooks/gift/use-gifts'
import { useIsCompact } from '@/hooks/use-is-compact'
import { describeCounterparty } from '@/lib/text/describe-gift'

export function GiftGreeting() {
  const { t } = useTranslation(['gift', 'common'])
  const { gift, dismissGift } = useUnseenGift()
  const isCompact = useIsCompact()
  if (!gift) return null

  return (
    <View
      role="status"
      className="flex-row items-center rounded-card bg-card py-2.5 pl-2.5"
    >
      {!isCompact && (
        <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-field bg-matcha">
          <Illustration scene="gift" width={76} />
        </View>
      )}
      <View className="flex-1 gap-0.5 pl-3">
        <AppText size="row" weight="semibold" numberOfLines={3}>
          {t('greeting.title', {
            count: gift.amount,
            name: describeCounterparty(gift),
          })}
        </AppText>
        <AppText size="secondary" tone="muted">
          {gift.message
            ? t('common:quoted', { text: gift.message })
            : t('greeting.fallback')}
        </AppText>
      </View>
      <RoundButton
        icon="close"
        background="none"
        label={t('greeting.dismiss')}
        onPress={() => dismissGift(gift.id)}
      />
    </View>
  )
}
