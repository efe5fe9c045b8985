import { useTranslation } from 'react-i18next'

import { LoadFailure } from '@/components/ui/load-failure'
import { PillButton } from '@/components/ui/pill-button'
import { SkeletonGroup } from '@/components/ui/skeleton'
import { SkeletonPanel } from '@/components/ui/skeleton-panel'
import { StateMessage } from '@/components/ui/state-message'
import type { LedgerFilter, useLedger } from '@/hooks/rewards/use-ledger'
import { useOpenTab } from '@/hooks/use-open-tab'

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
  const openTab = useOpenTab()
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
      icon={filter === 'spent' ? 'gift-outline' : 'leaf-outline'}
      title={t(`activity.empty.${filter}.title`)}
      message={t(`activity.empty.${filter}.message`)}
    >
      <PillButton
        label={t('activity.empty.action')}
        onPress={() => openTab('Menu')}
      />
    </StateMessage>
  )
}
