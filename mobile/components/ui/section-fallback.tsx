import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { toApiProblem } from '@/api/problem'

import { Notice } from './notice'
import { SkeletonBlock, SkeletonGroup } from './skeleton'
import { TextButton } from './text-button'

interface Props {
  query: { error: unknown; refetch(): unknown }
}

/** The loading or error state of one section whose query has no data. */
export function SectionFallback({ query }: Props) {
  const { t } = useTranslation()
  if (!query.error) {
    return (
      <SkeletonGroup className="h-32 justify-between rounded-feature bg-card p-4">
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="h-10 w-10 rounded-full" />
          <SkeletonBlock className="h-7 w-28 rounded-full" />
        </View>
        <SkeletonBlock className="h-2 rounded-full" />
        <SkeletonBlock className="h-4 w-2/5 rounded-full" />
      </SkeletonGroup>
    )
  }
  const { kind, message } = toApiProblem(query.error)
  return (
    <Notice
      icon="cloud-offline"
      title={t(
        kind === 'offline' ? 'problem.offlineTitle' : 'problem.failedTitle',
      )}
      message={message}
      action={<TextButton label={t('retry')} onPress={() => query.refetch()} />}
    />
  )
}
