import { cx } from 'class-variance-authority'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { useCurrentLocation } from '@/hooks/catalog/use-locations'
import { useIsCompact } from '@/hooks/use-is-compact'
import { describeFulfilment, joinDetails } from '@/lib/text/describe-order'
import { useBagStore } from '@/stores/bag.store'

import { LocationSheet } from './location-sheet'

export function LocationChip() {
  const { t } = useTranslation('location')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isCompact = useIsCompact()
  const location = useCurrentLocation()
  const fulfilment = useBagStore(describeFulfilment)
  const name = location?.name ?? t('chooseCafe')

  return (
    <>
      <Tappable
        role="button"
        aria-label={t('changeLabel', {
          summary: joinDetails([name, fulfilment]),
        })}
        onPress={() => setIsSheetOpen(true)}
        className={cx(
          'min-h-11 shrink flex-row items-center gap-1.5 rounded-full bg-card py-[3px] pr-3',
          isCompact ? 'pl-4' : 'pl-3',
        )}
      >
        {!isCompact && <Icon name="location" size={16} tone="accent-ink" />}
        <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
          <AppText weight="semibold" numberOfLines={1}>
            {name}
          </AppText>
          {location && (
            <AppText size="secondary" tone="muted" numberOfLines={1}>
              {fulfilment}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" size={14} />
      </Tappable>
      <LocationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
