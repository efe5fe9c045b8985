import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { PaymentOutcomeNotice } from '@/components/checkout/payment-outcome-notice'
import { Spinner } from '@/components/ui/spinner'
import { TextButton } from '@/components/ui/text-button'
import { usePaymentAttempt } from '@/hooks/checkout/use-payment-recovery'
import { useActiveOrders } from '@/hooks/order/use-member-orders'
import { useOrderPollInterval } from '@/hooks/order/use-order-poll-interval'
import { useBagStore } from '@/stores/bag.store'

import { ActiveOrderCard } from './active-order-card'
import { StatusCard } from './status-card'

function CheckingPaymentCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('checkout')
  const pictureUrl = useBagStore((state) => state.lines[0]?.thumbnailUrl)
  return (
    <StatusCard
      pictureUrl={pictureUrl}
      title={t('checking.title')}
      detail={t('checking.detail')}
      trailing={<Spinner />}
      onPress={onPress}
    />
  )
}

/** An unfinished payment and each active order. The parent sets their gap. */
export function ActiveOrderCards() {
  const { t } = useTranslation('checkout')
  const navigation = useNavigation()
  // Under Checkout, a second copy of the notice would be announced too.
  const isFocused = useIsFocused()
  const { data: orders = [] } = useActiveOrders(useOrderPollInterval())
  const isChecking = usePaymentAttempt().status === 'checking'
  const hasPendingOrder = orders.some(
    ({ status }) => status === 'pendingPayment',
  )
  const openCheckout = () => navigation.navigate('Checkout')
  return (
    <>
      {isFocused && (
        <PaymentOutcomeNotice>
          <TextButton
            className="-my-2 self-start"
            label={t('resume')}
            onPress={openCheckout}
          />
        </PaymentOutcomeNotice>
      )}
      {isChecking && !hasPendingOrder && (
        <CheckingPaymentCard onPress={openCheckout} />
      )}
      {orders.map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
    </>
  )
}
