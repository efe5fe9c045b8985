import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/hooks/use-is-online'
import { useTodayMs } from '@/hooks/use-local-time'
import { formatDayAndTime } from '@/lib/text/format-time'

import { Notice } from './notice'

interface Props {
  query: { isRefetchError: boolean; dataUpdatedAt: number }
}

/** Marks cached data while the API is unreachable or its refetch has failed. */
export function StaleNotice({ query }: Props) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const todayMs = useTodayMs()
  if (isOnline && !query.isRefetchError) return null
  return (
    <Notice
      icon="cloud-offline"
      title={t(isOnline ? 'stale.title' : 'problem.offlineTitle')}
      message={t('stale.updated', {
        when: formatDayAndTime(query.dataUpdatedAt, todayMs),
      })}
    />
  )
}
