import { useLiveUpdates } from '@/hooks/use-live-updates'
import { useActiveOrders } from '@/hooks/use-member-orders'
import { usePaymentRecovery } from '@/hooks/use-payment-recovery'
import { usePlacedOrderRedirect } from '@/hooks/use-placed-order-redirect'
import { usePushMessages } from '@/hooks/use-push-messages'
import { usePushRegistration } from '@/hooks/use-push-registration'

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
