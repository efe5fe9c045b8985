import type { User } from '@second-steep/domain/contracts/user'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyBag } from '@/components/bag/empty-bag'
import { StackScreen } from '@/components/layout/stack-screen'
import { ClosedNotice } from '@/components/location/closed-notice'
import { LocationChangeNotice } from '@/components/location/location-change-notice'
import { LocationSheet } from '@/components/location/location-sheet'
import { CoinStrip } from '@/components/order/coin-strip'
import { OrderLineRow } from '@/components/order/order-line-row'
import { Panel } from '@/components/ui/panel'
import { useCheckoutForm } from '@/hooks/checkout/use-checkout-form'
import { usePaymentAttempt } from '@/hooks/checkout/use-payment-recovery'
import { clearCheckoutFailure, useCheckoutStore } from '@/stores/checkout.store'

import { CheckingPayment } from './checking-payment'
import { FulfilmentPanel } from './fulfilment-panel'
import { NamePanel } from './name-panel'
import { PayButton } from './pay-button'
import { PaymentOutcomeNotice } from './payment-outcome-notice'
import { PaymentPanel } from './payment-panel'
import { PriceChangeNotice } from './price-change-notice'
import { TipPanel } from './tip-panel'
import { TotalsPanel } from './totals-panel'

export function MemberCheckout({ user }: { user: User }) {
  const { t } = useTranslation('checkout')
  const form = useCheckoutForm(user)
  const isChecking = usePaymentAttempt().status === 'checking'
  const isSubmitting = useCheckoutStore((state) => state.isSubmitting)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const openSheet = () => setIsSheetOpen(true)
  const { bag } = form

  useEffect(() => clearCheckoutFailure, [])

  if (isChecking || bag.blocker === 'empty') {
    return (
      <StackScreen title={t('title')}>
        <LocationChangeNotice />
        {isChecking ? <CheckingPayment /> : <EmptyBag />}
      </StackScreen>
    )
  }

  return (
    <StackScreen
      title={t('title')}
      footer={
        <>
          <PaymentOutcomeNotice />
          <PayButton form={form} onChangeFulfilment={openSheet} />
        </>
      }
    >
      <View
        className="gap-3"
        style={{ pointerEvents: isSubmitting ? 'none' : 'auto' }}
      >
        <ClosedNotice />
        <LocationChangeNotice />
        <PriceChangeNotice lines={bag.lines} />
        <FulfilmentPanel bag={bag} onPress={openSheet} />
        {form.hasNameField && <NamePanel form={form} />}
        <TipPanel form={form} />
        {form.totalCents > 0 && <PaymentPanel payment={form.payment} />}
        <TotalsPanel form={form} />
        {bag.coinsEarned > 0 && (
          <CoinStrip message={t('earn', { count: bag.coinsEarned })} />
        )}
        <Panel title={t('summary')} className="gap-3">
          {bag.pricedLines.map((line) => (
            <OrderLineRow key={line.id} line={line} />
          ))}
        </Panel>
      </View>
      <LocationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </StackScreen>
  )
}
