import { isTakingOrders } from '@second-steep/domain/fulfilment'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'
import { useCurrentLocation } from '@/hooks/catalog/use-locations'
import { useIsOnline } from '@/hooks/use-is-online'
import { describeReopening } from '@/lib/text/describe-hours'

/** Hidden offline, where the cached opening state can be days old. */
export function ClosedNotice() {
  const { t } = useTranslation('location')
  const location = useCurrentLocation()
  const isOnline = useIsOnline()
  if (!isOnline || !location || isTakingOrders(location)) return null
  return (
    <Notice
      icon="time"
      title={t('closed.title')}
      message={describeReopening(location)}
    />
  )
}
