import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import type { Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { GUTTER } from '@/constants/layout'
import { loadNextPage, type PagedQuery } from '@/hooks/use-paged-query'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { getRowKey, getRowType, type ListRow } from '@/lib/list-rows'

import { Notice } from './notice'
import { DelayedSpinner } from './spinner'
import { TextButton } from './text-button'

interface StatusProps {
  query: PagedQuery<unknown>
  /** Shown when the next page fails to load. */
  failureTitle: string
}

function NextPageStatus({ query, failureTitle }: StatusProps) {
  const { t } = useTranslation()
  return (
    <View className="min-h-10 justify-center pt-3">
      {query.isFetchingNextPage && <DelayedSpinner />}
      {query.isFetchNextPageError && !query.isFetchingNextPage && (
        <Notice
          title={failureTitle}
          action={
            <TextButton
              label={t('retry')}
              onPress={() => query.fetchNextPage()}
            />
          }
        />
      )}
    </View>
  )
}

interface Props<Row> extends StatusProps, FlashListProps<Row> {
  paddingBottom: number
  /** What pulling down awaits; by default, a refetch of `query`. */
  onPull?(): Promise<unknown>
  ref?: Ref<FlashListRef<Row>>
}

export function PagedList<Row extends ListRow>({
  query,
  failureTitle,
  paddingBottom,
  onPull,
  ...listProps
}: Props<Row>) {
  const refreshProps = usePullToRefresh(onPull ?? query.refetch)
  return (
    <FlashList
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={() => void loadNextPage(query)}
      // Otherwise a new item would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      ListFooterComponent={
        <NextPageStatus query={query} failureTitle={failureTitle} />
      }
      {...refreshProps}
      {...listProps}
    />
  )
}
