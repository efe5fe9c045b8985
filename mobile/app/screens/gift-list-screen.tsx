import { useTranslation } from 'react-i18next'

import { EmptyGiftList, GiftList } from '@/components/gift/gift-list'
import { StackFrame } from '@/components/layout/stack-frame'
import { StackScreen } from '@/components/layout/stack-screen'
import { MemberFallback } from '@/components/ui/member-fallback'
import { useGiftList } from '@/hooks/gift/use-gifts'

export function GiftListScreen() {
  const { t } = useTranslation('gift')
  const query = useGiftList()

  if (query.data?.length) {
    return (
      <StackFrame title={t('list.title')}>
        <GiftList query={query} />
      </StackFrame>
    )
  }
  return (
    <StackScreen title={t('list.title')}>
      {query.data ? (
        <EmptyGiftList />
      ) : (
        <MemberFallback
          query={query}
          scene="gift"
          title={t('list.guestTitle')}
          message={t('list.guestMessage')}
        />
      )}
    </StackScreen>
  )
}
