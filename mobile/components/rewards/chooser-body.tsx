import type { Reward } from '@second-steep/domain/contracts/reward'
import type { RewardChoice } from '@second-steep/domain/reward-choices'
import type { RewardAvailability } from '@second-steep/domain/rewards'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LoadFailure } from '@/components/ui/load-failure'
import { Notice } from '@/components/ui/notice'
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'
import { StateMessage } from '@/components/ui/state-message'
import { useRewardChoices } from '@/hooks/use-reward-offers'
import { describeRewardBlocker } from '@/lib/describe-reward-blocker'

import { ChoiceBrowser } from './choice-browser'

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

interface Props {
  reward: Reward
  offer: RewardAvailability | null
  isBagFull: boolean
  onChoose(choice: RewardChoice): void
  onCustomise(choice: RewardChoice): void
}

export function ChooserBody({
  reward,
  offer,
  isBagFull,
  ...tileHandlers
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
  if (choices.length === 0) {
    return (
      <StateMessage
        icon="cafe-outline"
        title={t(`card.${reward.rewardClass}`, { count: 0 })}
        message={t('chooser.empty')}
      />
    )
  }
  return (
    <>
      {isBagFull && (
        <View className="px-4 pb-2">
          <Notice variant="danger" title={t('chooser.bagFull')} />
        </View>
      )}
      <ChoiceBrowser
        rewardClass={reward.rewardClass}
        choices={choices}
        {...tileHandlers}
      />
    </>
  )
}
