import { useNavigation } from '@react-navigation/native'
import { formatCents } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'

import { PillButton } from '@/components/ui/pill-button'
import type { CheckoutForm } from '@/hooks/checkout/use-checkout-form'
import { useCheckoutStore } from '@/stores/checkout.store'

interface Props {
  form: CheckoutForm
  onChangeFulfilment(): void
}

/** Pays, or says what prevents payment and opens the screen that resolves it. */
export function PayButton({ form, onChangeFulfilment }: Props) {
  const { t } = useTranslation('checkout')
  const navigation = useNavigation()
  const isSubmitting = useCheckoutStore((state) => state.isSubmitting)
  const { bag, payment, totalCents } = form
  const minimum = { amount: formatCents(form.minimumCents) }

  function getBlockedProps() {
    const label = bag.blockerMessage
    if (label && bag.blocker === 'lineProblem') {
      return {
        label,
        onPress: () => navigation.navigate('Bag', undefined, { pop: true }),
      }
    }
    if (
      label &&
      (bag.blocker === 'modeUnavailable' || bag.blocker === 'tableRequired')
    ) {
      return { label, onPress: onChangeFulfilment }
    }
    if (label) return { label, isDisabled: true }
    if (!form.isTipValid) return { label: t('blocked.tip'), isDisabled: true }
    if (form.isBelowMinimum)
      return { label: t('blocked.minimum', minimum), isDisabled: true }
    return null
  }

  // The order in flight reserves its coins, which makes its own rewards look uncovered.
  const blockedProps = isSubmitting ? null : getBlockedProps()
  const needsPayment = totalCents > 0
  return (
    <PillButton
      isIrreversible
      label={
        needsPayment
          ? t('pay', { amount: formatCents(totalCents) })
          : t('placeOrder')
      }
      icon={needsPayment && !blockedProps ? 'lock-closed' : undefined}
      isBusy={isSubmitting || (needsPayment && payment.cardsQuery.isPending)}
      onPress={() => form.submitOrder()}
      {...blockedProps}
    />
  )
}
