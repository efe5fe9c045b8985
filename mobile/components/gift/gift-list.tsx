import { useNavigation } from '@react-navigation/native'
import type { Gift } from '@second-steep/domain/contracts/gift'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { NextPageStatus } from '@/components/ui/next-page-status'
import { PillButton } from '@/components/ui/pill-button'
import { StaleNotice } from '@/components/ui/stale-notice'
import { StateMessage } from '@/components/ui/state-message'
import { GUTTER } from '@/constants/layout'
import type { useGiftList } from '@/hooks/gift/use-gifts'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { useScreenInsets } from '@/hooks/use-screen-insets'

import { GiftRow } from './gift-row'

const renderGift = ({ item }: { item: Gift }) => <GiftRow gift={item} />
const getGiftKey = (gift: Gift) => gift.id

export function EmptyGiftList() {
  const { t } = useTranslation('gift')
  const navigation = useNavigation()
  return (
    <StateMessage
      icon="gift-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    >
      <PillButton
        label={t('title')}
        onPress={() => navigation.navigate('Gift', undefined, { pop: true })}
      />
    </StateMessage>
  )
}

export function GiftList({ query }: { query: ReturnType<typeof useGiftList> }) {
  const { t } = useTranslation('gift')
  const insets = useScreenInsets()
  const pullToRefresh = usePullToRefresh(query.refetch)

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false })
  }

  return (
    <FlashList
      data={query.data}
      renderItem={renderGift}
      keyExtractor={getGiftKey}
      onEndReached={loadNextPage}
      // Otherwise a new gift would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<StaleNotice query={query} />}
      ListFooterComponent={
        <NextPageStatus query={query} failureTitle={t('list.olderFailed')} />
      }
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: insets.bottom,
      }}
      {...pullToRefresh}
    />
  )
}
