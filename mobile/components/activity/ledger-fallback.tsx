import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LoadFailure } from '@/components/ui/load-failure'
import { PillButton } from '@/components/ui/pill-button'
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'
import { StateMessage } from '@/components/ui/state-message'
import type { LedgerFilter, useLedger } from '@/hooks/rewards/use-ledger'
import { useOpenTab } from '@/hooks/use-open-tab'

type LedgerQueryResult = ReturnType<typeof useLedger>

function LedgerSkeleton() {
  return (
    <SkeletonGroup className="mt-3 gap-6 rounded-card bg-card p-3.5">
      {[0, 1, 2, 3, 4].map((index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-10 w-10 rounded-field" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
          <SkeletonBlock className="h-4 w-10 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  )
}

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
      <LedgerSkeleton />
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
