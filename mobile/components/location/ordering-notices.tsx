import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'
import { useIsOnline } from '@/hooks/use-is-online'

import { ClosedNotice } from './closed-notice'
import { LocationChangeNotice } from './location-change-notice'

/** The offline, closed and location-change notices, each when it applies. */
export function OrderingNotices({
  offlineMessage,
}: {
  offlineMessage: string
}) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-offline"
          title={t('problem.offlineTitle')}
          message={offlineMessage}
        />
      )}
      <ClosedNotice />
      <LocationChangeNotice />
    </>
  )
}
