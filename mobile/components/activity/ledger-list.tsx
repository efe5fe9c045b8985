import type { LedgerEntry } from '@second-steep/domain/contracts/ledger'
import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CoinBalance } from '@/components/rewards/coin-balance'
import { Chip } from '@/components/ui/chip'
import { NextPageStatus } from '@/components/ui/next-page-status'
import { SectionHead } from '@/components/ui/section-head'
import { StaleNotice } from '@/components/ui/stale-notice'
import { GUTTER } from '@/constants/layout'
import {
  LEDGER_FILTERS,
  type LedgerFilter,
  useLedger,
} from '@/hooks/rewards/use-ledger'
import { useMember } from '@/hooks/member/use-member'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { useScreenInsets } from '@/hooks/use-screen-insets'
import { formatMonth } from '@/lib/text/format-time'

import { LedgerRow } from './ledger-row'
import { LedgerFallback } from './ledger-fallback'
import { PendingCoins } from './pending-coins'

/** Marks the first and the last entry of each month. */
function markMonthBoundaries(entries: LedgerEntry[]) {
  const rows = entries.map((entry) => ({
    entry,
    month: formatMonth(entry.createdAt),
  }))
  return rows.map((row, index) => ({
    ...row,
    isFirst: row.month !== rows[index - 1]?.month,
    isLast: row.month !== rows[index + 1]?.month,
  }))
}

function FilterChips({
  value,
  onChange,
}: {
  value: LedgerFilter
  onChange(filter: LedgerFilter): void
}) {
  const { t } = useTranslation('rewards')
  return (
    <View
      role="tablist"
      aria-label={t('activity.filter.label')}
      className="flex-row flex-wrap gap-x-1.5"
    >
      {LEDGER_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`activity.filter.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </View>
  )
}

export function LedgerList() {
  const { t } = useTranslation('rewards')
  const insets = useScreenInsets()
  const [filter, setFilter] = useState<LedgerFilter>('all')
  const memberQuery = useMember()
  const query = useLedger(filter)
  const rows = useMemo(
    () => markMonthBoundaries(query.data ?? []),
    [query.data],
  )
  const refreshProps = usePullToRefresh(() =>
    Promise.all([query.refetch(), memberQuery.refetch()]),
  )

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false })
  }

  return (
    <FlashList
      {...refreshProps}
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item: { month, ...rowProps } }) => (
        <View>
          {rowProps.isFirst && (
            <View className="pt-1.5">
              <SectionHead title={month} />
            </View>
          )}
          <LedgerRow {...rowProps} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 pt-1">
          {query.data && <StaleNotice query={query} />}
          {memberQuery.data && (
            <View className="rounded-feature bg-matcha p-4">
              <CoinBalance member={memberQuery.data} />
            </View>
          )}
          <PendingCoins />
          <FilterChips value={filter} onChange={setFilter} />
        </View>
      }
      ListEmptyComponent={<LedgerFallback query={query} filter={filter} />}
      ListFooterComponent={
        <NextPageStatus query={query} failureTitle={t('activity.moreFailed')} />
      }
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: insets.bottom,
      }}
    />
  )
}
