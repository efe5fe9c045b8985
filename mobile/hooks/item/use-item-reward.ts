import type { BagLine } from '@second-steep/domain/bag'
import { findEntryReward } from '@second-steep/domain/bag-review'
import type { Reward } from '@second-steep/domain/contracts/reward'
import type { MenuEntry } from '@second-steep/domain/menu-index'
import {
  getRewardAvailability,
  type RewardAvailability,
} from '@second-steep/domain/rewards'

import { useRewards } from '@/hooks/catalog/use-catalog'
import { useMember } from '@/hooks/member/use-member'

export type RewardOffer =
  | { reward: null; status: 'ineligible' }
  | ({ reward: Reward } & (RewardAvailability | { status: 'signedOut' }))

/** Whether coins can pay for `entry`, after the rewards in `otherLines`. */
export function useItemReward(
  entry: MenuEntry,
  otherLines: BagLine[],
): RewardOffer {
  const rewards = useRewards().data ?? []
  const member = useMember().data

  const reward = findEntryReward(entry, rewards)
  if (!reward) return { reward, status: 'ineligible' }
  if (!member) return { reward, status: 'signedOut' }
  return {
    reward,
    ...getRewardAvailability(reward, {
      coinBalance: member.coinBalance,
      lines: otherLines,
      rewards,
    }),
  }
}
