import { useTranslation } from 'react-i18next'

import { toApiProblem } from '@/api/problem'
import { useOpenTab } from '@/hooks/use-open-tab'

import { PillButton } from './pill-button'
import { StateMessage } from './state-message'

interface Props {
  error: unknown
  onRetry(): unknown
}

/** A retry cannot change a 404, so this leads to Home. */
function NotFoundMessage({ message }: { message: string }) {
  const { t } = useTranslation()
  const openTab = useOpenTab()
  return (
    <StateMessage
      icon="search-outline"
      title={t('problem.notFoundTitle')}
      message={message}
    >
      <PillButton
        label={t('problem.notFoundAction')}
        onPress={() => openTab('Home')}
      />
    </StateMessage>
  )
}

/** For a query that failed and has no cached data to show. */
export function LoadFailure({ error, onRetry }: Props) {
  const { t } = useTranslation()
  const problem = toApiProblem(error)
  if (problem.kind === 'refused' && problem.code === 'notFound') {
    return <NotFoundMessage message={problem.message} />
  }
  const isOffline = problem.kind === 'offline'
  return (
    <StateMessage
      icon={isOffline ? 'cloud-offline-outline' : 'refresh-outline'}
      title={t(isOffline ? 'problem.offlineTitle' : 'problem.failedTitle')}
      message={problem.message}
    >
      <PillButton label={t('retry')} onPress={() => onRetry()} />
    </StateMessage>
  )
}
