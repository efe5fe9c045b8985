import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LocationSheet } from '@/components/location/location-sheet'
import { PillButton } from '@/components/ui/pill-button'
import { StateMessage } from '@/components/ui/state-message'
import { useCurrentLocation } from '@/hooks/catalog/use-locations'
import { useOpenTab } from '@/hooks/use-open-tab'

export function MissingItem({
  isServedElsewhere,
}: {
  isServedElsewhere: boolean
}) {
  const { t } = useTranslation('item')
  const openTab = useOpenTab()
  const location = useCurrentLocation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  if (!isServedElsewhere || !location) {
    return (
      <StateMessage
        icon="cafe-outline"
        title={t('gone.title')}
        message={t('gone.message')}
      >
        <PillButton label={t('gone.browse')} onPress={() => openTab('Menu')} />
      </StateMessage>
    )
  }
  return (
    <StateMessage
      icon="location-outline"
      title={t('gone.elsewhereTitle', { location: location.name })}
      message={t('gone.elsewhereMessage')}
    >
      <PillButton
        label={t('gone.changeLocation')}
        onPress={() => setIsSheetOpen(true)}
      />
      <PillButton
        label={t('gone.browse')}
        variant="outline"
        onPress={() => openTab('Menu')}
      />
      <LocationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </StateMessage>
  )
}
