import AsyncStorage from '@react-native-async-storage/async-storage'
import type { PaymentChoice } from '@second-steep/domain/payment-choice'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** An order request that was sent and has no known outcome yet. */
export interface PaymentAttempt {
  idempotencyKey: string
  submittedAtMs: number
}

export interface CheckoutFailure {
  /** `notConfirmed` follows an unknown outcome; `refused` precedes any charge. */
  kind: 'declined' | 'notConfirmed' | 'refused'
  message: string
}

interface CheckoutState {
  /** By user id. An attempt outlives a sign-out, as its order does. */
  attempts: Record<string, PaymentAttempt | undefined>
  lastPaymentChoice: PaymentChoice | null
  /** True from the press on Pay until its request ends. */
  isSubmitting: boolean
  placedOrderId: string | null
  failure: CheckoutFailure | null
}

export const useCheckoutStore = create<CheckoutState>()(
  persist(
    (): CheckoutState => ({
      attempts: {},
      lastPaymentChoice: null,
      isSubmitting: false,
      placedOrderId: null,
      failure: null,
    }),
    {
      name: 'second-steep.checkout',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ attempts, lastPaymentChoice }) => ({
        attempts,
        lastPaymentChoice,
      }),
      skipHydration: true,
    },
  ),
)

/** Resolves once storage holds `attempt`; undefined removes the stored one. */
export async function savePaymentAttempt(
  userId: string,
  attempt: PaymentAttempt | undefined,
): Promise<void> {
  await useCheckoutStore.setState(({ attempts }) => ({
    attempts: { ...attempts, [userId]: attempt },
  }))
}

export function clearCheckoutFailure() {
  useCheckoutStore.setState({ failure: null })
}
