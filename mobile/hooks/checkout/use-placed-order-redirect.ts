import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { useOpenTab } from '@/hooks/use-open-tab'
import { playSuccessHaptic, showConfirmationToast } from '@/lib/feedback'
import { useCheckoutStore } from '@/stores/checkout.store'

/** Replaces Checkout with tracking when a payment succeeds, even a late one. */
export function usePlacedOrderRedirect() {
  const { t } = useTranslation('checkout')
  const navigation = useNavigation()
  const openTab = useOpenTab()

  const handleOrderPlaced = useEffectEvent((orderId: string) => {
    playSuccessHaptic()
    const routeName = navigation.getState()?.routes.at(-1)?.name
    if (routeName === 'Checkout' || routeName === 'Bag') {
      openTab('Home')
      navigation.navigate('Tracking', { orderId })
    } else {
      showConfirmationToast(t('placed'))
    }
  })

  useEffect(
    () =>
      useCheckoutStore.subscribe(({ placedOrderId }, previous) => {
        if (placedOrderId && placedOrderId !== previous.placedOrderId) {
          handleOrderPlaced(placedOrderId)
        }
      }),
    [],
  )
}
