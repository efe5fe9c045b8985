import { useNavigation } from '@react-navigation/native'
import type { GiftRequest } from '@second-steep/domain/contracts/gift'
import type { User } from '@second-steep/domain/contracts/user'
import {
  GIFT_EXPIRY_DAYS,
  MAX_GIFTS_PER_DAY,
  MIN_GIFT_COINS,
} from '@second-steep/domain/limits'
import type { CountryCode } from '@second-steep/domain/phone'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IllustratedBanner } from '@/components/illustrations/illustrated-banner'
import { StackScreen } from '@/components/layout/stack-screen'
import { BrowseMenuButton } from '@/components/menu/browse-menu-button'
import { DiscardGuard } from '@/components/navigation/discard-guard'
import { AppText } from '@/components/ui/app-text'
import { PillButton } from '@/components/ui/pill-button'
import { RoundButton } from '@/components/ui/round-button'
import { StateMessage } from '@/components/ui/state-message'
import { useGiftForm } from '@/hooks/gift/use-gift-form'
import { useIsOnline } from '@/hooks/use-is-online'

import { GiftFields } from './gift-fields'

interface Props {
  sender: User
  country: CountryCode
  notice: ReactNode
  onReview(request: GiftRequest): void
}

export function GiftForm({ sender, country, notice, onReview }: Props) {
  const { t } = useTranslation(['gift', 'common'])
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const form = useGiftForm(sender, country)
  const hasEnoughCoins = sender.coinBalance >= MIN_GIFT_COINS

  function findBlocker() {
    if (!isOnline) return t('common:problem.offlineTitle')
    return hasEnoughCoins
      ? null
      : t('form.needsCoins', { minimum: MIN_GIFT_COINS })
  }
  const blocker = findBlocker()
  const { isDirty } = form.formState
  const balanceMessage = hasEnoughCoins
    ? t('form.balance', { count: sender.coinBalance })
    : t('form.lowBalance', { minimum: MIN_GIFT_COINS })
  const listButton = (
    <RoundButton
      icon="time-outline"
      label={t('list.title')}
      onPress={() => navigation.navigate('GiftList')}
    />
  )

  // A form with typed text stays open when the balance drops.
  if (!hasEnoughCoins && !isDirty) {
    return (
      <StackScreen title={t('title')} action={listButton}>
        {notice}
        <StateMessage
          scene="gift"
          title={t('form.title')}
          message={balanceMessage}
        >
          <BrowseMenuButton />
        </StateMessage>
      </StackScreen>
    )
  }

  return (
    <StackScreen
      title={t('title')}
      action={listButton}
      footer={
        <PillButton
          label={blocker ?? t('form.review')}
          isDisabled={blocker !== null}
          onPress={form.handleSubmit(onReview)}
        />
      }
    >
      {notice}
      <IllustratedBanner
        scene="gift"
        title={t('form.title')}
        message={balanceMessage}
      />
      <GiftFields form={form} coinBalance={sender.coinBalance} />
      <AppText size="secondary" tone="muted" className="px-4 text-center">
        {t('form.rules', {
          giftCount: MAX_GIFTS_PER_DAY,
          dayCount: GIFT_EXPIRY_DAYS,
        })}
      </AppText>
      <DiscardGuard title={t('form.discardTitle')} hasUnsavedInput={isDirty} />
    </StackScreen>
  )
}
