import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'
import { useCurrentLocation } from '@/hooks/catalog/use-locations'
import { useBagStore } from '@/stores/bag.store'

import { UnavailableLinesNotice } from './unavailable-lines-notice'

/** Reports a replaced location, or the lines that a change of location removed. */
export function LocationChangeNotice() {
  const { t } = useTranslation(['location', 'common'])
  const location = useCurrentLocation()
  const lines = useBagStore((state) => state.unavailableLines)
  const dismissLines = useBagStore((state) => state.dismissUnavailableLines)
  const isReplaced = useBagStore((state) => state.isLocationReplaced)
  const dismissReplaced = useBagStore((state) => state.dismissReplacedLocation)
  if (!location) return null
  if (isReplaced) {
    return (
      <Notice
        icon="location"
        title={t('replaced.title', { name: location.name })}
        message={t('replaced.message')}
        action={
          <TextButton label={t('common:dismiss')} onPress={dismissReplaced} />
        }
      />
    )
  }
  return (
    <UnavailableLinesNotice
      title={t('unavailable.removed')}
      lines={lines}
      locationName={location.name}
      action={<TextButton label={t('common:dismiss')} onPress={dismissLines} />}
    />
  )
}
