import type { Reward } from '@second-steep/domain/contracts/reward'
import type { RewardAvailability } from '@second-steep/domain/rewards'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BagFullNotice } from '@/components/bag/bag-full-notice'
import { LoadFailure } from '@/components/ui/load-failure'
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'
import { StateMessage } from '@/components/ui/state-message'
import { useRewardChoices } from '@/hooks/rewards/use-reward-offers'
import { describeRewardBlocker } from '@/lib/text/describe-reward-blocker'

import { ChoiceBrowser, type ChoiceBrowserProps } from './choice-browser'
import { NoChoices, type NoChoicesActions } from './no-choices'

function GridSkeleton() {
  return (
    <SkeletonGroup className="flex-row flex-wrap px-2.5 pt-1">
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="w-1/2 gap-2 px-1.5 pb-5">
          <SkeletonBlock className="aspect-square rounded-card" />
          <SkeletonBlock className="h-4 w-24 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  )
}

interface Props
  extends
    Omit<ChoiceBrowserProps, 'rewardClass' | 'choices'>,
    NoChoicesActions {
  reward: Reward
  offer: RewardAvailability | null
  isBagFull: boolean
}

export function ChooserBody({
  reward,
  offer,
  isBagFull,
  onChangeLocation,
  onBrowseMenu,
  ...browserProps
}: Props) {
  const { t } = useTranslation('rewards')
  const { choices, error, refetch } = useRewardChoices(reward)
  const blocker = describeRewardBlocker(offer)

  if (blocker) {
    return (
      <StateMessage
        icon="gift-outline"
        title={blocker}
        message={t('chooser.unavailable')}
      />
    )
  }
  if (!choices)
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <GridSkeleton />
    )
  if (choices.every(({ status }) => status === 'soldOut')) {
    return (
      <NoChoices
        rewardClass={reward.rewardClass}
        reason={choices.length > 0 ? 'soldOut' : 'notServed'}
        onChangeLocation={onChangeLocation}
        onBrowseMenu={onBrowseMenu}
      />
    )
  }
  return (
    <>
      {isBagFull && (
        <View className="px-4 pb-2">
          <BagFullNotice />
        </View>
      )}
      <ChoiceBrowser
        rewardClass={reward.rewardClass}
        choices={choices}
        {...browserProps}
      />
    </>
  )
}
