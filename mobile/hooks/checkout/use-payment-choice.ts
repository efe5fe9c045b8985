import {
  type PaymentChoice,
  resolvePaymentChoice,
} from '@second-steep/domain/payment-choice'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { queryKeys } from '@/api/query-keys'
import { useSavedCards } from '@/hooks/member/use-saved-cards'
import { useServices } from '@/hooks/use-services'
import { useCheckoutStore } from '@/stores/checkout.store'

export function usePaymentChoice() {
  const { cardEntry } = useServices()
  const cardsQuery = useSavedCards()
  const { data: isWalletAvailable = false } = useQuery({
    queryKey: queryKeys.walletAvailability,
    queryFn: () => cardEntry.isWalletAvailable(),
  })
  const [preferredChoice, selectChoice] = useState<PaymentChoice | null>(
    () => useCheckoutStore.getState().lastPaymentChoice,
  )
  const [isSaveOn, setIsSaveOn] = useState(false)

  const cards = cardsQuery.data ?? []
  const choice = resolvePaymentChoice(preferredChoice, {
    cards,
    isWalletAvailable,
  })
  return {
    cardsQuery,
    isWalletAvailable,
    choice,
    selectChoice,
    shouldSaveCard: choice.method === 'card' && isSaveOn,
    setIsSaveOn,
  }
}

export type PaymentSelection = ReturnType<typeof usePaymentChoice>
