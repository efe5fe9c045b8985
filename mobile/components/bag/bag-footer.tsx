import { useNavigation } from '@react-navigation/native'
import type { FulfilmentChoice } from '@second-steep/domain/contracts/fulfilment-form'
import { formatCents } from '@second-steep/domain/money'
import { type PropsWithChildren, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LocationSheet } from '@/components/location/location-sheet'
import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { PillButton } from '@/components/ui/pill-button'
import type { BagReview } from '@/hooks/bag/use-bag-review'
import { joinDetails } from '@/lib/text/describe-order'
import { useIsSignedIn } from '@/stores/session.store'

import { FulfilmentButton } from './fulfilment-button'

interface Props {
  review: BagReview
}

function BagTotal({ review: { totals, coinsEarned } }: Props) {
  const { t } = useTranslation(['bag', 'common'])
  const total = formatCents(totals.totalCents)
  const coins = t('common:coins', { count: coinsEarned })
  return (
    <View
      accessible
      role="group"
      aria-label={t('totalLabel', { total, coins })}
    >
      <AppText size="heading" weight="bold">
        {total}
      </AppText>
      {coinsEarned > 0 && (
        <View className="flex-row items-center gap-1">
          <CoinGlyph size={14} />
          <AppText size="caption" tone="muted">
            {t('earn', { count: coinsEarned })}
          </AppText>
        </View>
      )}
    </View>
  )
}

/** `children` are drawn above the total. */
export function BagFooter({ review, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation(['bag', 'common'])
  const navigation = useNavigation()
  const isSignedIn = useIsSignedIn()
  const [sheetPurpose, setSheetPurpose] = useState<
    'change' | 'checkout' | null
  >(null)
  const { blocker, lines } = review
  const problemCount = lines.filter(({ problem }) => problem).length
  const needsSheet =
    blocker === 'tableRequired' || blocker === 'modeUnavailable'
  const blockerLabel =
    blocker === 'lineProblem'
      ? t('needsAttention', { count: problemCount })
      : review.blockerMessage
  const disabledLabel = needsSheet ? null : blockerLabel

  function openCheckout() {
    if (isSignedIn) navigation.navigate('Checkout')
    else navigation.navigate('SignIn', { next: 'Checkout' })
  }

  function handleConfirmed({ locationId }: FulfilmentChoice) {
    // Another location can change the lines and the tax, so the bag stays open.
    if (sheetPurpose === 'checkout' && locationId === review.location?.id)
      openCheckout()
  }

  return (
    <>
      <FulfilmentButton
        review={review}
        onPress={() => setSheetPurpose('change')}
      />
      {children}
      <View className="flex-row items-center gap-6">
        <BagTotal review={review} />
        <PillButton
          label={disabledLabel ?? t('checkout')}
          aria-label={joinDetails([t('checkout'), disabledLabel])}
          isDisabled={disabledLabel !== null}
          onPress={() =>
            needsSheet ? setSheetPurpose('checkout') : openCheckout()
          }
          className="flex-1"
        />
      </View>
      <LocationSheet
        isOpen={sheetPurpose !== null}
        onClose={() => setSheetPurpose(null)}
        onConfirmed={handleConfirmed}
      />
    </>
  )
}
