import { useTranslation } from 'react-i18next'

import { GiftFlow } from '@/components/gift/gift-flow'
import { StackScreen } from '@/components/layout/stack-screen'
import { MemberFallback } from '@/components/ui/member-fallback'
import { useCafe } from '@/hooks/catalog/use-catalog'
import { useMember } from '@/hooks/member/use-member'

export function GiftScreen() {
  const { t } = useTranslation('gift')
  const memberQuery = useMember()
  const cafeQuery = useCafe()

  if (memberQuery.data && cafeQuery.data) {
    return (
      <GiftFlow sender={memberQuery.data} country={cafeQuery.data.country} />
    )
  }
  return (
    <StackScreen title={t('title')}>
      <MemberFallback
        query={memberQuery.data ? cafeQuery : memberQuery}
        scene="gift"
        title={t('guestTitle')}
        message={t('guestMessage')}
      />
    </StackScreen>
  )
}
