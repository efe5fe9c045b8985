import type { Reward } from './contracts/reward'
import { MAX_REWARD_LINES } from './limits'

type RewardLines = readonly { rewardId?: string | null }[]

export type RewardAvailability =
  | { status: 'available'; remainingCoins: number }
  | { status: 'insufficientCoins'; missingCoins: number }
  | { status: 'limitReached' }

export function countRewardLines(lines: RewardLines): number {
  return lines.filter((line) => line.rewardId).length
}

export function calculateCoinsSpent(
  lines: RewardLines,
  rewards: readonly Reward[],
): number {
  return lines.reduce((sum, line) => {
    const reward = rewards.find(({ id }) => id === line.rewardId)
    return sum + (reward?.costCoins ?? 0)
  }, 0)
}

/** Whether `reward` can be added on top of the reward lines in `lines`. */
export function getRewardAvailability(
  reward: Reward,
  context: {
    coinBalance: number
    lines: RewardLines
    rewards: readonly Reward[]
  },
): RewardAvailability {
  if (countRewardLines(context.lines) >= MAX_REWARD_LINES) {
    return { status: 'limitReached' }
  }
  const remainingCoins =
    context.coinBalance -
    calculateCoinsSpent(context.lines, context.rewards) -
    reward.costCoins
  return remainingCoins >= 0
    ? { status: 'available', remainingCoins }
    : { status: 'insufficientCoins', missingCoins: -remainingCoins }
}

/** Progress toward the cheapest reward; missingCoins is 0 once it is covered. */
export function getNextRewardProgress(
  coinBalance: number,
  rewards: readonly Reward[],
): { reward: Reward; missingCoins: number } | null {
  const [reward] = [...rewards].sort((a, b) => a.costCoins - b.costCoins)
  if (!reward) return null
  return { reward, missingCoins: Math.max(0, reward.costCoins - coinBalance) }
}
