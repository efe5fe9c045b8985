import { useTranslation } from 'react-i18next'

import { toApiProblem } from '@/api/problem'
import { Notice } from '@/components/ui/notice'
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'
import { TextButton } from '@/components/ui/text-button'

interface Props {
  query: { error: unknown; refetch(): unknown }
}

/** The loading or error state of one section whose query has no data. */
export function SectionFallback({ query }: Props) {
  const { t } = useTranslation()
  if (!query.error) {
    return (
      <SkeletonGroup>
        <SkeletonBlock className="h-32 rounded-feature" />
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
