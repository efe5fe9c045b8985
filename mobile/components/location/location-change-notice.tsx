import { useTranslation } from 'react-i18next'

import { TextButton } from '@/components/ui/text-button'
import { useCurrentLocation } from '@/hooks/catalog/use-locations'
import { useBagStore } from '@/stores/bag.store'

import { UnavailableLinesNotice } from './unavailable-lines-notice'

/** Names the lines that the last change of location removed, if any. */
export function LocationChangeNotice() {
  const { t } = useTranslation(['location', 'common'])
  const location = useCurrentLocation()
  const lines = useBagStore((state) => state.unavailableLines)
  const dismissLines = useBagStore((state) => state.dismissUnavailableLines)
  if (!location) return null
  return (
    <UnavailableLinesNotice
      title={t('unavailable.removed')}
      lines={lines}
      locationName={location.name}
      action={<TextButton label={t('common:dismiss')} onPress={dismissLines} />}
    />
  )
}
