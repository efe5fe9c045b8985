import { useTranslation } from 'react-i18next'

import { Spinner } from '@/components/ui/spinner'
import { StateMessage } from '@/components/ui/state-message'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useIsOnline } from '@/hooks/use-is-online'

export function CheckingPayment() {
  const { t } = useTranslation('checkout')
  const isOnline = useIsOnline()
  useAnnouncement(t('checking.title'))
  return (
    <StateMessage
      icon={isOnline ? 'card-outline' : 'cloud-offline-outline'}
      title={t('checking.title')}
      message={t(isOnline ? 'checking.message' : 'checking.offline')}
    >
      <Spinner />
    </StateMessage>
  )
}
