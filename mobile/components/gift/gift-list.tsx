import { useNavigation } from '@react-navigation/native'
import type { Gift } from '@second-steep/domain/contracts/gift'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/ui/paged-list'
import { PillButton } from '@/components/ui/pill-button'
import { StaleNotice } from '@/components/ui/stale-notice'
import { StateMessage } from '@/components/ui/state-message'
import type { PagedQuery } from '@/hooks/use-paged-query'
import { useScreenInsets } from '@/hooks/use-screen-insets'

import { GiftRow } from './gift-row'

const renderGift = ({ item }: { item: Gift }) => <GiftRow gift={item} />

export function EmptyGiftList() {
  const { t } = useTranslation('gift')
  const navigation = useNavigation()
  return (
    <StateMessage
      scene="gift"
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

export function GiftList({ query }: { query: PagedQuery<Gift> }) {
  const { t } = useTranslation('gift')
  const insets = useScreenInsets()
  return (
    <PagedList
      query={query}
      data={query.data}
      renderItem={renderGift}
      failureTitle={t('list.olderFailed')}
      paddingBottom={insets.bottom}
      ListHeaderComponent={<StaleNotice query={query} />}
    />
  )
}
