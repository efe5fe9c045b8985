import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { MODE_ICONS } from '@/constants/mode-icons'
import type { BagReview } from '@/hooks/bag/use-bag-review'
import { useIsCompact } from '@/hooks/use-is-compact'
import { describeFulfilment } from '@/lib/text/describe-order'

export function FulfilmentPanel({
  bag,
  onPress,
}: {
  bag: BagReview
  onPress(): void
}) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-card p-4"
    >
      {!isCompact && (
        <Icon name={MODE_ICONS[bag.mode]} size={22} tone="accent-ink" />
      )}
      <View className="flex-1 gap-0.5">
        <AppText size="row" weight="semibold">
          {describeFulfilment(bag)}
        </AppText>
        {bag.location && (
          <AppText size="secondary" tone="muted">
            {bag.location.name}, {bag.location.address}
          </AppText>
        )}
      </View>
      <AppText size="secondary" weight="semibold" tone="accent-ink">
        {t('change')}
      </AppText>
    </Tappable>
  )
}
