import { useScrollToTop } from '@react-navigation/native'
import type { Order } from '@second-steep/domain/contracts/order'
import type { FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/ui/paged-list'
import { SectionHead } from '@/components/ui/section-head'
import { StaleNotice } from '@/components/ui/stale-notice'
import { useTodayMs } from '@/hooks/use-local-time'
import type { PagedQuery } from '@/hooks/use-paged-query'
import { useScreenInsets } from '@/hooks/use-screen-insets'
import { insertMonthTitles, type ListRow } from '@/lib/list-rows'

import { HistoryCard } from './history-card'

function renderRow({ item: row }: { item: ListRow<Order> }) {
  return typeof row === 'string' ? (
    <SectionHead title={row} />
  ) : (
    <HistoryCard order={row} />
  )
}

interface Props {
  query: PagedQuery<Order>
  emptyState: ReactElement
}

export function HistoryList({ query, emptyState }: Props) {
  const { t } = useTranslation('history')
  const listRef = useRef<FlashListRef<ListRow<Order>>>(null)
  const insets = useScreenInsets()
  const todayMs = useTodayMs()
  const rows = insertMonthTitles(query.data ?? [], todayMs)
  useScrollToTop(listRef)

  return (
    <PagedList
      ref={listRef}
      query={query}
      data={rows}
      renderItem={renderRow}
      failureTitle={t('olderOrdersFailed')}
      paddingBottom={insets.tabBarClearance}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<StaleNotice query={query} />}
      ListEmptyComponent={emptyState}
    />
  )
}
