import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LocationSheet } from '@/components/location/location-sheet'
import { BrowseMenuButton } from '@/components/menu/browse-menu-button'
import { PillButton } from '@/components/ui/pill-button'
import { StateMessage } from '@/components/ui/state-message'
import { useCurrentLocation } from '@/hooks/catalog/use-locations'

export function MissingItem({
  isServedElsewhere,
}: {
  isServedElsewhere: boolean
}) {
  const { t } = useTranslation(['item', 'common'])
  const location = useCurrentLocation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  if (!isServedElsewhere || !location) {
    return (
      <StateMessage
        icon="cafe-outline"
        title={t('gone.title')}
        message={t('gone.message')}
      >
        <BrowseMenuButton />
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
        label={t('common:changeLocation')}
        onPress={() => setIsSheetOpen(true)}
      />
      <BrowseMenuButton variant="outline" />
      <LocationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </StateMessage>
  )
}
