import { formatCents } from '@second-steep/domain/money'
import { useState } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Chip } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { PillButton } from '@/components/ui/pill-button'
import { useIsCompact } from '@/hooks/use-is-compact'
import type { TokenRequest } from '@/services/card-entry'

import { createCardToken } from '../../server/card-token'

const EXPIRY = { expMonth: 12, expYear: new Date().getFullYear() + 4 }

const CARDS = [
  {
    outcome: 'approve',
    label: 'Approved',
    brand: 'Visa',
    number: '4242 4242 4242 4242',
  },
  {
    outcome: 'decline',
    label: 'Declined',
    brand: 'Visa',
    number: '4000 0000 0000 0002',
  },
  {
    outcome: 'timeout',
    label: 'Times out',
    brand: 'Mastercard',
    number: '5555 5555 5555 4444',
  },
] as const
type Card = (typeof CARDS)[number]

function CardFace({ card, isWallet }: { card: Card; isWallet: boolean }) {
  const isCompact = useIsCompact()
  return (
    <View className="min-h-44 justify-between gap-4 rounded-feature bg-matcha p-5">
      <View className="flex-row items-center justify-between">
        <View className="h-8 w-11 rounded-box bg-on-matcha-accent" />
        <AppText size="section" weight="bold" tone="on-matcha">
          {card.brand}
        </AppText>
      </View>
      <AppText
        size={isCompact ? 'input' : 'heading'}
        weight="semibold"
        tone="on-matcha"
      >
        {isWallet ? `•••• ${card.number.slice(-4)}` : card.number}
      </AppText>
      <View className="flex-row justify-between">
        <AppText tone="on-matcha-muted">
          Expires {EXPIRY.expMonth}/{EXPIRY.expYear % 100}
        </AppText>
        {!isWallet && <AppText tone="on-matcha-muted">CVC •••</AppText>}
      </View>
    </View>
  )
}

interface Props extends TokenRequest {
  onToken(token: string): void
}

/** Offers one filled-in card for each outcome of the stand-in processor. */
export function PaymentForm({ method, amountCents, onToken }: Props) {
  const [card, setCard] = useState<Card>(CARDS[0])
  const isWallet = method === 'wallet'

  function submitCard() {
    const { outcome, brand, number } = card
    onToken(
      createCardToken(outcome, { brand, last4: number.slice(-4), ...EXPIRY }),
    )
  }

  return (
    <>
      <CardFace card={card} isWallet={isWallet} />
      <View
        role="radiogroup"
        aria-label="The bank's answer"
        className="flex-row flex-wrap gap-x-1.5"
      >
        {CARDS.map((option) => (
          <Chip
            key={option.outcome}
            role="radio"
            background="fill"
            className="grow"
            label={option.label}
            isSelected={option === card}
            onPress={() => setCard(option)}
          />
        ))}
      </View>
      <PillButton
        label={`Confirm ${formatCents(amountCents)}`}
        icon={isWallet ? 'finger-print' : 'lock-closed'}
        onPress={submitCard}
      />
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="shield-checkmark-outline" size={15} tone="muted" />
        <AppText size="caption" tone="muted" className="shrink">
          The cafe never sees your card details
        </AppText>
      </View>
    </>
  )
}
