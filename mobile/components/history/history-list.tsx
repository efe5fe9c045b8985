import { useScrollToTop } from '@react-navigation/native'
import type { Order } from '@second-steep/domain/contracts/order'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { NextPageStatus } from '@/components/ui/next-page-status'
import { SectionHead } from '@/components/ui/section-head'
import { StaleNotice } from '@/components/ui/stale-notice'
import { GUTTER } from '@/constants/layout'
import type { useOrderHistory } from '@/hooks/order/use-order-history'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { useScreenInsets } from '@/hooks/use-screen-insets'
import { formatMonth } from '@/lib/text/format-time'

import { HistoryCard } from './history-card'

/** An order, or the title of the month that follows. */
type HistoryRow = Order | string

function insertMonthTitles(orders: Order[]): HistoryRow[] {
  const rows: HistoryRow[] = []
  let previousMonthIndex: number | undefined
  for (const order of orders) {
    const date = new Date(order.createdAt)
    const monthIndex = date.getFullYear() * 12 + date.getMonth()
    if (monthIndex !== previousMonthIndex)
      rows.push(formatMonth(order.createdAt))
    previousMonthIndex = monthIndex
    rows.push(order)
  }
  return rows
}

function renderRow({ item: row }: { item: HistoryRow }) {
  return typeof row === 'string' ? (
    <SectionHead title={row} />
  ) : (
    <HistoryCard order={row} />
  )
}

const getRowKey = (row: HistoryRow) => (typeof row === 'string' ? row : row.id)
const getRowType = (row: HistoryRow) => typeof row

interface Props {
  query: ReturnType<typeof useOrderHistory>
  emptyState: ReactElement
}

export function HistoryList({ query, emptyState }: Props) {
  const { t } = useTranslation('history')
  const listRef = useRef<FlashListRef<HistoryRow>>(null)
  const insets = useScreenInsets()
  const pullToRefresh = usePullToRefresh(query.refetch)
  useScrollToTop(listRef)

  const pages = query.data?.pages
  const rows = useMemo(
    () => insertMonthTitles(pages?.flatMap((page) => page.items) ?? []),
    [pages],
  )

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage)
      void query.fetchNextPage()
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Otherwise a new order would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: insets.tabBarClearance,
      }}
      ListHeaderComponent={<StaleNotice query={query} />}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <NextPageStatus query={query} failureTitle={t('olderOrdersFailed')} />
      }
      {...pullToRefresh}
    />
  )
}
