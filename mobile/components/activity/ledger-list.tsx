import type { LedgerEntry } from '@second-steep/domain/contracts/ledger'
import type { ListRenderItemInfo } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CoinBalance } from '@/components/rewards/coin-balance'
import { Chip } from '@/components/ui/chip'
import { PagedList } from '@/components/ui/paged-list'
import { SectionHead } from '@/components/ui/section-head'
import { StaleNotice } from '@/components/ui/stale-notice'
import { useMember } from '@/hooks/member/use-member'
import {
  LEDGER_FILTERS,
  type LedgerFilter,
  useLedger,
} from '@/hooks/rewards/use-ledger'
import { useTodayMs } from '@/hooks/use-local-time'
import { useScreenInsets } from '@/hooks/use-screen-insets'
import { insertMonthTitles, type ListRow } from '@/lib/list-rows'

import { LedgerFallback } from './ledger-fallback'
import { LedgerRow } from './ledger-row'
import { PendingCoins } from './pending-coins'

const isEntry = (row: ListRow | undefined) => typeof row === 'object'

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
  const todayMs = useTodayMs()
  const rows = insertMonthTitles(query.data ?? [], todayMs)

  function renderRow({
    item: row,
    index,
  }: ListRenderItemInfo<ListRow<LedgerEntry>>) {
    if (typeof row === 'string') {
      return (
        <View className="pt-1.5">
          <SectionHead title={row} />
        </View>
      )
    }
    return (
      <LedgerRow
        entry={row}
        isFirst={!isEntry(rows[index - 1])}
        isLast={!isEntry(rows[index + 1])}
      />
    )
  }

  return (
    <PagedList
      query={query}
      data={rows}
      renderItem={renderRow}
      failureTitle={t('activity.moreFailed')}
      paddingBottom={insets.bottom}
      onPull={() => Promise.all([query.refetch(), memberQuery.refetch()])}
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
    />
  )
}
