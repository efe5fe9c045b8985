import { create } from 'zustand'

import { ModalSheet } from '@/components/ui/modal-sheet'
import type { CardEntry, TokenRequest } from '@/services/card-entry'

import { PaymentForm } from './payment-form'

const TITLES = { card: 'Card details', wallet: 'Wallet' }

interface Prompt extends TokenRequest {
  resolve(token: string | null): void
}

// The prompt outlives isOpen, so the sheet keeps its content while it closes.
const useSheet = create<{ isOpen: boolean; prompt?: Prompt }>(() => ({
  isOpen: false,
}))

export const cardEntry: CardEntry = {
  isWalletAvailable: async () => true,
  requestToken: (request) =>
    new Promise((resolve) =>
      useSheet.setState({ isOpen: true, prompt: { ...request, resolve } }),
    ),
}

function closeSheet(token: string | null) {
  useSheet.setState({ isOpen: false })
  useSheet.getState().prompt?.resolve(token)
}

/** Draws what the processor's page or the phone's wallet would. */
export function CardEntrySheets() {
  const { isOpen, prompt } = useSheet()
  if (!prompt) return null
  return (
    <ModalSheet
      isOpen={isOpen}
      title={TITLES[prompt.method]}
      onClose={() => closeSheet(null)}
    >
      <PaymentForm
        method={prompt.method}
        amountCents={prompt.amountCents}
        onToken={closeSheet}
      />
    </ModalSheet>
  )
}
