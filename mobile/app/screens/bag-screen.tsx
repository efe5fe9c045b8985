import { useTranslation } from 'react-i18next'

import { BagFooter } from '@/components/bag/bag-footer'
import { BagFullNotice } from '@/components/bag/bag-full-notice'
import { BagLines } from '@/components/bag/bag-lines'
import { BagSubtotals } from '@/components/bag/bag-subtotals'
import { EmptyBag } from '@/components/bag/empty-bag'
import { UncheckedNotice } from '@/components/bag/unchecked-notice'
import { CheckingPayment } from '@/components/checkout/checking-payment'
import { ReorderNotice } from '@/components/history/reorder-notice'
import { StackScreen } from '@/components/layout/stack-screen'
import { OrderingNotices } from '@/components/location/ordering-notices'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { useBagReview } from '@/hooks/bag/use-bag-review'
import { useLineActions } from '@/hooks/bag/use-line-actions'
import { usePaymentAttempt } from '@/hooks/checkout/use-payment-recovery'
import { useIsShortWindow } from '@/hooks/use-is-short-window'
import { useOpenTab } from '@/hooks/use-open-tab'

export function BagScreen() {
  const { t } = useTranslation('bag')
  const openTab = useOpenTab()
  const review = useBagReview()
  const actions = useLineActions(review.lines)
  const attemptedOrder = usePaymentAttempt().order
  // On a short window, a full footer would leave little room for the lines.
  const isShortWindow = useIsShortWindow()
  const isEmpty = review.lines.length === 0

  // A pending order has reserved its coins, so its rewards would look uncovered.
  if (attemptedOrder?.status === 'pendingPayment') {
    return (
      <StackScreen title={t('title')}>
        <CheckingPayment />
      </StackScreen>
    )
  }

  const subtotals = <BagSubtotals review={review} />
  const footer = (
    <>
      {actions.isBagFull && <BagFullNotice />}
      <BagFooter review={review}>{!isShortWindow && subtotals}</BagFooter>
    </>
  )

  return (
    <StackScreen title={t('title')} footer={!isEmpty && footer}>
      <ReorderNotice />
      <OrderingNotices offlineMessage={t('offline')} />
      {review.blocker === 'unchecked' && <UncheckedNotice />}
      <BagLines actions={actions} />
      {isEmpty ? (
        <EmptyBag />
      ) : (
        <PillButton
          label={t('addMore')}
          icon="add"
          variant="outline"
          size="small"
          onPress={() => openTab('Menu')}
          className="self-center"
        />
      )}
      {!isEmpty && isShortWindow && <Panel>{subtotals}</Panel>}
    </StackScreen>
  )
}
