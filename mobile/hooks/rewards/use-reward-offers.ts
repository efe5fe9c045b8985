import type { Reward } from '@second-steep/domain/contracts/reward'
import { listRewardChoices } from '@second-steep/domain/reward-choices'
import {
  countRewardLines,
  getNextRewardProgress,
  getRewardAvailability,
} from '@second-steep/domain/rewards'
import { useTranslation } from 'react-i18next'

import { useCurrentMenu, useRewards } from '@/hooks/catalog/use-catalog'
import { useMember } from '@/hooks/member/use-member'
import { useUsuals } from '@/hooks/order/use-member-orders'
import { useBagStore } from '@/stores/bag.store'

/** Null for a guest. The line `ignoredLineId` counts as not in the bag. */
export function useRewardOffer(reward: Reward, ignoredLineId?: string) {
  const member = useMember().data
  const rewards = useRewards().data ?? []
  const lines = useBagStore((state) => state.lines)
  if (!member) return null
  return getRewardAvailability(reward, {
    coinBalance: member.coinBalance,
    lines: lines.filter(({ id }) => id !== ignoredLineId),
    rewards,
  })
}

/** The eligible items at the bag's location; undefined until the menu loads. */
export function useRewardChoices({ rewardClass }: Reward) {
  const { menuIndex, error, refetch } = useCurrentMenu()
  const usualItems = useUsuals().data?.items
  const choices =
    menuIndex && listRewardChoices(rewardClass, menuIndex, usualItems ?? [])
  return { choices, error, refetch }
}

/** The state of the cheapest reward; null until the rewards load. */
export function useNextReward(coinBalance: number) {
  const { t } = useTranslation('rewards')
  const rewards = useRewards().data ?? []
  const lines = useBagStore((state) => state.lines)
  const progress = getNextRewardProgress(coinBalance, rewards)
  if (!progress) return null

  const { reward, missingCoins } = progress
  if (missingCoins > 0) {
    const label = t(`next.${reward.rewardClass}`, { count: missingCoins })
    return { status: 'earning', reward, label } as const
  }
  const { status } = getRewardAvailability(reward, {
    coinBalance,
    lines,
    rewards,
  })
  if (status === 'available') {
    return { status: 'ready', reward, label: t('next.ready') } as const
  }
  const label = t('next.inBag', { count: countRewardLines(lines) })
  return { status: 'inBag', reward, label } as const
}
