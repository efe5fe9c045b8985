import type {
  OrderRequest,
  PaymentRequest,
} from '@second-steep/domain/contracts/checkout'
import type { PaymentChoice } from '@second-steep/domain/payment-choice'
import { useQueryClient } from '@tanstack/react-query'
import { isAxiosError } from 'axios'

import { toApiProblem } from '@/api/problem'
import { useUpdateMember } from '@/hooks/member/use-member'
import { useServices } from '@/hooks/use-services'
import { submitPayment } from '@/lib/submit-payment'
import type { CardEntry } from '@/services/card-entry'
import { type CheckoutFailure, useCheckoutStore } from '@/stores/checkout.store'

interface Purchase {
  request: Omit<OrderRequest, 'payment'>
  choice: PaymentChoice
  shouldSaveCard: boolean
  /** Saved first when not empty, so that the kitchen's ticket carries it. */
  name: string
}

/** Resolves to null when the user closes the processor's form. */
async function collectPayment(
  cardEntry: CardEntry,
  { request, choice, shouldSaveCard }: Purchase,
): Promise<PaymentRequest | null> {
  if (choice.method === 'savedCard') return choice
  const { method } = choice
  const amountCents = request.expectedTotalCents
  const token = await cardEntry.requestToken({ method, amountCents })
  return token === null ? null : { method, token, save: shouldSaveCard }
}

function toCheckoutFailure(error: unknown): CheckoutFailure {
  const problem = toApiProblem(error)
  const isDeclined =
    problem.kind === 'refused' && problem.code === 'paymentDeclined'
  return { kind: isDeclined ? 'declined' : 'refused', message: problem.message }
}

/** The outcome goes to the checkout store, because it can outlive the screen. */
export function usePlaceOrder(userId: string) {
  const queryClient = useQueryClient()
  const { cardEntry, crashReporter } = useServices()
  const { mutateAsync: updateMember } = useUpdateMember()

  async function submitPurchase(purchase: Purchase) {
    const { request, choice, shouldSaveCard, name } = purchase
    if (name) await updateMember({ name })
    if (request.expectedTotalCents === 0) {
      return submitPayment(queryClient, userId, request)
    }

    const payment = await collectPayment(cardEntry, purchase)
    if (!payment) return
    // Null preselects the newest saved card, which this one is about to be.
    useCheckoutStore.setState({
      lastPaymentChoice: shouldSaveCard ? null : choice,
    })
    return submitPayment(queryClient, userId, { ...request, payment })
  }

  return async function placeOrder(purchase: Purchase) {
    if (useCheckoutStore.getState().isSubmitting) return
    useCheckoutStore.setState({ isSubmitting: true, failure: null })
    try {
      await submitPurchase(purchase)
    } catch (error) {
      if (!isAxiosError(error)) crashReporter.reportError(error)
      useCheckoutStore.setState({ failure: toCheckoutFailure(error) })
      // A refusal means that a cached price, balance, card or location is stale.
      void queryClient.invalidateQueries()
    } finally {
      useCheckoutStore.setState({ isSubmitting: false })
    }
  }
}
