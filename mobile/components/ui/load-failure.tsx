import { useTranslation } from 'react-i18next'

import { toApiProblem } from '@/api/problem'

import { PillButton } from './pill-button'
import { StateMessage } from './state-message'

interface Props {
  error: unknown
  onRetry(): unknown
}

/** For a query that failed and has no cached data to show. */
export function LoadFailure({ error, onRetry }: Props) {
  const { t } = useTranslation()
  const problem = toApiProblem(error)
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
