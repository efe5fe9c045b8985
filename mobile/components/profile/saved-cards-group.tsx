import type { SavedCard } from '@second-steep/domain/contracts/saved-card'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { RoundButton } from '@/components/ui/round-button'
import { SkeletonBlock } from '@/components/ui/skeleton'
import { TextButton } from '@/components/ui/text-button'
import {
  useSavedCardDeletion,
  useSavedCards,
} from '@/hooks/member/use-saved-cards'
import { describeCard, formatCardExpiry } from '@/lib/text/describe-card'

import { IconRow } from './icon-row'
import { RowGroup } from './row-group'

function SavedCardRow({ card }: { card: SavedCard }) {
  const { t } = useTranslation('profile')
  const deletion = useSavedCardDeletion()
  const [isConfirming, setIsConfirming] = useState(false)
  const description = describeCard(card)

  function openConfirmation() {
    deletion.reset()
    setIsConfirming(true)
  }

  return (
    <IconRow
      icon="card-outline"
      variant={card.isExpired ? 'danger' : 'accent'}
      label={description}
      detail={t(card.isExpired ? 'cards.expired' : 'cards.expires', {
        date: formatCardExpiry(card),
      })}
    >
      <View className="-mr-3">
        <RoundButton
          icon="trash-outline"
          background="none"
          label={t('cards.delete', { card: description })}
          onPress={openConfirmation}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirming && !deletion.isSuccess}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate(card.id)}
        title={t('cards.confirmTitle')}
        message={t('cards.confirmMessage', { card: description })}
        confirmLabel={t('cards.confirm')}
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
      />
    </IconRow>
  )
}

export function SavedCardsGroup() {
  const { t } = useTranslation(['profile', 'common'])
  const { data: cards, isPending, isLoadingError, refetch } = useSavedCards()
  return (
    <RowGroup title={t('cards.title')}>
      {isPending && <SkeletonBlock className="my-1 h-10 rounded-field" />}
      {isLoadingError && (
        <IconRow icon="cloud-offline-outline" label={t('cards.failed')}>
          <TextButton label={t('common:retry')} onPress={() => refetch()} />
        </IconRow>
      )}
      {cards?.length === 0 && (
        <IconRow
          icon="card-outline"
          label={t('cards.empty')}
          detail={t('cards.emptyDetail')}
        />
      )}
      {cards?.map((card) => (
        <SavedCardRow key={card.id} card={card} />
      ))}
    </RowGroup>
  )
}
