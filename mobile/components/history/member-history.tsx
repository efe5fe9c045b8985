import { useState } from 'react'
import { View } from 'react-native'

import { TabScrollView } from '@/components/layout/tab-scroll-view'
import { LoadFailure } from '@/components/ui/load-failure'
import { SkeletonGroup } from '@/components/ui/skeleton'
import {
  type HistoryFilter,
  isHistoryFiltered,
  useOrderHistory,
} from '@/hooks/order/use-order-history'

import { HistoryEmpty } from './history-empty'
import { HistoryFilters } from './history-filters'
import { HistoryList } from './history-list'
import { HistorySkeleton } from './history-skeleton'

function HistoryResults({
  filter,
  onClearFilter,
}: {
  filter: HistoryFilter
  onClearFilter(): void
}) {
  const query = useOrderHistory(filter)
  if (query.data) {
    return (
      <HistoryList
        // Each filter starts at the top of its own list.
        key={JSON.stringify(filter)}
        query={query}
        emptyState={
          <HistoryEmpty
            isFiltered={isHistoryFiltered(filter)}
            onClearFilter={onClearFilter}
          />
        }
      />
    )
  }
  if (query.isError) {
    return (
      <TabScrollView>
        <LoadFailure error={query.error} onRetry={query.refetch} />
      </TabScrollView>
    )
  }
  return (
    <View className="px-4 pt-11">
      <SkeletonGroup>
        <HistorySkeleton cardCount={4} />
      </SkeletonGroup>
    </View>
  )
}

export function MemberHistory() {
  const [filter, setFilter] = useState<HistoryFilter>({})
  const [clearCount, setClearCount] = useState(0)

  function clearFilter() {
    setFilter({})
    setClearCount(clearCount + 1)
  }

  return (
    <>
      <HistoryFilters
        // A new key discards the typed search text.
        key={clearCount}
        status={filter.status}
        onChange={(changes) => setFilter({ ...filter, ...changes })}
      />
      <HistoryResults filter={filter} onClearFilter={clearFilter} />
    </>
  )
}
