import { zodResolver } from '@hookform/resolvers/zod'
import type { OrderRequest } from '@second-steep/domain/contracts/checkout'
import {
  memberNameSchema,
  type User,
} from '@second-steep/domain/contracts/user'
import { customTipSchema } from '@second-steep/domain/custom-tip'
import { calculateTipCents } from '@second-steep/domain/money'
import { isBelowMinimumCharge } from '@second-steep/domain/payment-choice'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import * as z from 'zod'

import { type BagReview, useBagReview } from '@/hooks/bag/use-bag-review'
import { useCafe } from '@/hooks/catalog/use-catalog'

import { usePaymentChoice } from './use-payment-choice'
import { usePlaceOrder } from './use-place-order'

const formSchema = z.object({
  name: memberNameSchema,
  customTip: customTipSchema,
})

/** A percentage of the subtotal, or the amount in the `customTip` field. */
type TipChoice = number | 'custom'

function buildOrderRequest(
  bag: BagReview,
  locationId: string,
  tipCents: number,
): OrderRequest {
  return {
    locationId,
    mode: bag.mode,
    tableNumber: bag.mode === 'dineIn' ? bag.tableNumber : null,
    lines: bag.pricedLines.map(
      ({ itemId, qty, optionIds, request, rewardId }) => ({
        itemId,
        qty,
        optionIds,
        request,
        rewardId,
      }),
    ),
    tipCents,
    expectedTotalCents: bag.totals.totalCents + tipCents,
    expectedCoinsSpent: bag.coinsSpent,
  }
}

export function useCheckoutForm(user: User) {
  const bag = useBagReview()
  const payment = usePaymentChoice()
  const placeOrder = usePlaceOrder(user.id)
  // Fixed at mount, so that the field stays while the saved name is refetched.
  const [hasNameField] = useState(!user.name)
  const [tipChoice, setTipChoice] = useState<TipChoice>(0)
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', customTip: '' },
    mode: 'onChange',
  })

  const customTip = customTipSchema.safeParse(
    useWatch({ control, name: 'customTip' }),
  )
  const tipCents =
    tipChoice === 'custom'
      ? (customTip.data ?? 0)
      : calculateTipCents(bag.totals.subtotalCents, tipChoice)
  const totalCents = bag.totals.totalCents + tipCents
  const minimumCents = useCafe().data?.minimumChargeCents ?? 0

  function selectTip(choice: TipChoice) {
    if (choice !== 'custom') resetField('customTip')
    setTipChoice(choice)
  }

  const submitOrder = handleSubmit(async ({ name }) => {
    if (!bag.location) return
    const request = buildOrderRequest(bag, bag.location.id, tipCents)
    const { choice, shouldSaveCard } = payment
    await placeOrder({ request, choice, shouldSaveCard, name })
  })

  return {
    bag,
    payment,
    control,
    hasNameField,
    tipChoice,
    selectTip,
    isTipValid: customTip.success,
    tipCents,
    totalCents,
    minimumCents,
    isBelowMinimum: isBelowMinimumCharge(totalCents, minimumCents),
    submitOrder,
  }
}

export type CheckoutForm = ReturnType<typeof useCheckoutForm>
