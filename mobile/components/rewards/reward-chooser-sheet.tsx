import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { Reward } from '@second-steep/domain/contracts/reward'
import type { RewardChoice } from '@second-steep/domain/reward-choices'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LocationSheet } from '@/components/location/location-sheet'
import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { ModalSheet } from '@/components/ui/modal-sheet'
import { useRewardOffer } from '@/hooks/rewards/use-reward-offers'
import { useRewardPick } from '@/hooks/rewards/use-reward-pick'
import { useOpenTab } from '@/hooks/use-open-tab'
import { joinDetails } from '@/lib/text/describe-order'
import { useBagStore } from '@/stores/bag.store'
import { useSessionStore } from '@/stores/session.store'

import type { BrowsePosition } from './choice-browser'
import { ChooserBody } from './chooser-body'
import { PickConfirmation } from './pick-confirmation'

interface Props {
  reward: Reward
  isOpen: boolean
  onClose(): void
  /** The reward line that the chosen item replaces. */
  replacedLineId?: string
}

function CoinSubtitle({ text }: { text: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <CoinGlyph size={16} />
      <AppText size="secondary" tone="muted" className="shrink">
        {text}
      </AppText>
    </View>
  )
}

/**
 * The sheet hides under Item detail and returns on Back. It closes if that
 * screen changes the bag, or if the session ends.
 */
function useIsSheetVisible(isOpen: boolean, onClose: () => void): boolean {
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isOpen && !isFocused) return useBagStore.subscribe(() => onClose())
  }, [isOpen, isFocused, onClose])
  useEffect(() => {
    if (isOpen) return useSessionStore.subscribe(() => onClose())
  }, [isOpen, onClose])
  return isOpen && isFocused
}

function ChooserSheet({ reward, isOpen, onClose, replacedLineId }: Props) {
  const { t } = useTranslation(['rewards', 'common'])
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const [isChangingLocation, setIsChangingLocation] = useState(false)
  const isVisible = useIsSheetVisible(isOpen, onClose)
  const { pick, isBagFull, addChoice, undoPick } = useRewardPick(
    reward,
    replacedLineId,
  )
  const [position, setPosition] = useState<BrowsePosition | null>(null)
  const lineId = pick?.line.id ?? replacedLineId
  const offer = useRewardOffer(reward, lineId)

  function customiseChoice({ entry, options }: RewardChoice) {
    const line = useBagStore.getState().lines.find(({ id }) => id === lineId)
    navigation.navigate('Item', {
      itemId: entry.id,
      rewardId: reward.id,
      optionIds: options.map(({ id }) => id),
      ...(line && { lineId: line.id, request: line.request ?? '' }),
    })
  }

  function viewBag() {
    onClose()
    navigation.navigate('Bag')
  }

  function browseMenu() {
    onClose()
    openTab('Menu')
  }

  const count = reward.costCoins
  const title = t(
    `chooser.${replacedLineId ? 'swapTitle' : 'title'}.${reward.rewardClass}`,
  )
  const costText = joinDetails([
    t('common:coins', { count }),
    offer?.status === 'available' &&
      t('chooser.remaining', { coins: offer.remainingCoins }),
  ])
  return (
    <>
      <ModalSheet
        isFullHeight
        isOpen={isVisible && !isChangingLocation}
        onClose={onClose}
        title={pick ? t('added.title') : title}
        subtitle={
          <CoinSubtitle text={pick ? t('inBag.coins', { count }) : costText} />
        }
      >
        {pick ? (
          <PickConfirmation
            pick={pick}
            onCustomise={() => customiseChoice(pick.choice)}
            onUndo={() => undoPick(pick)}
            onViewBag={viewBag}
          />
        ) : (
          <ChooserBody
            reward={reward}
            offer={offer}
            isBagFull={isBagFull}
            savedPosition={position}
            onSavePosition={setPosition}
            onChoose={addChoice}
            onCustomise={customiseChoice}
            onChangeLocation={() => setIsChangingLocation(true)}
            onBrowseMenu={browseMenu}
          />
        )}
      </ModalSheet>
      <LocationSheet
        isOpen={isVisible && isChangingLocation}
        onClose={() => setIsChangingLocation(false)}
      />
    </>
  )
}

export function RewardChooserSheet(props: Props) {
  // State resets on opening, not closing, so the closing sheet keeps its content.
  const [wasOpen, setWasOpen] = useState(false)
  const [openCount, setOpenCount] = useState(0)
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen)
    if (props.isOpen) setOpenCount(openCount + 1)
  }
  return openCount > 0 ? <ChooserSheet key={openCount} {...props} /> : null
}
