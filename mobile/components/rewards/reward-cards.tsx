import { useNavigation } from '@react-navigation/native'
import type { Reward } from '@second-steep/domain/contracts/reward'
import {
  calculateCoinsSpent,
  countRewardLines,
} from '@second-steep/domain/rewards'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { SectionFallback } from '@/components/ui/section-fallback'
import { Tappable } from '@/components/ui/tappable'
import { useRewards } from '@/hooks/catalog/use-catalog'
import { useBagStore } from '@/stores/bag.store'

import { RewardCard } from './reward-card'

/** Explains why the cards count fewer coins than the balance shows. */
function BagRewardsRow({ rewards }: { rewards: Reward[] }) {
  const { t } = useTranslation('rewards')
  const navigation = useNavigation()
  const lines = useBagStore((state) => state.lines)
  const rewardCount = countRewardLines(lines)
  if (rewardCount === 0) return null
  return (
    <Tappable
      role="button"
      onPress={() => navigation.navigate('Bag')}
      className="flex-row items-center gap-3 rounded-card bg-success-tint px-4 py-3"
    >
      <Icon name="bag-check" size={22} tone="success" />
      <View className="flex-1">
        <AppText weight="semibold">
          {t('inBag.title', { count: rewardCount })}
        </AppText>
        <AppText size="secondary">
          {t('inBag.coins', { count: calculateCoinsSpent(lines, rewards) })}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="success" />
    </Tappable>
  )
}

export function RewardCards() {
  const rewardsQuery = useRewards()
  const rewards = rewardsQuery.data
  if (!rewards) return <SectionFallback query={rewardsQuery} />
  return (
    <>
      <BagRewardsRow rewards={rewards} />
      {rewards.map((reward) => (
        <RewardCard key={reward.id} reward={reward} />
      ))}
    </>
  )
}
