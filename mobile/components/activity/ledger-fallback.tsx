import { useTranslation } from 'react-i18next'

import { BrowseMenuButton } from '@/components/menu/browse-menu-button'
import { LoadFailure } from '@/components/ui/load-failure'
import { SkeletonGroup } from '@/components/ui/skeleton'
import { SkeletonPanel } from '@/components/ui/skeleton-panel'
import { StateMessage } from '@/components/ui/state-message'
import type { LedgerFilter, useLedger } from '@/hooks/rewards/use-ledger'

type LedgerQueryResult = ReturnType<typeof useLedger>

/** The loading, error or empty state of a list without entries. */
export function LedgerFallback({
  query,
  filter,
}: {
  query: LedgerQueryResult
  filter: LedgerFilter
}) {
  const { t } = useTranslation('rewards')
  if (!query.data) {
    return query.error ? (
      <LoadFailure error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonGroup className="mt-3">
        <SkeletonPanel rowCount={5} />
      </SkeletonGroup>
    )
  }
  return (
    <StateMessage
      scene={filter === 'spent' ? 'gift' : 'teacup'}
      title={t(`activity.empty.${filter}.title`)}
      message={t(`activity.empty.${filter}.message`)}
    >
      <BrowseMenuButton />
    </StateMessage>
  )
}
