import { usePaymentRecovery } from '@/hooks/checkout/use-payment-recovery'
import { usePlacedOrderRedirect } from '@/hooks/checkout/use-placed-order-redirect'
import { useActiveOrders } from '@/hooks/order/use-member-orders'
import { useLiveUpdates } from '@/hooks/sync/use-live-updates'
import { usePushMessages } from '@/hooks/sync/use-push-messages'
import { usePushRegistration } from '@/hooks/sync/use-push-registration'

/** Keeps orders current on every screen, and active ones cached for offline use. */
export function OrderSync() {
  useActiveOrders()
  useLiveUpdates()
  usePushRegistration()
  usePushMessages()
  usePaymentRecovery()
  usePlacedOrderRedirect()
  return null
}
