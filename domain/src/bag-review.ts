import { type BagLine, createLineDraft } from './bag'
import type { Reward } from './contracts/reward'
import type { MenuEntry, MenuIndex } from './menu-index'
import { type LineProblem, priceLine } from './pricing'
import { getRewardAvailability } from './rewards'

export type BagLineProblem =
  LineProblem | { reason: 'rewardUncovered' | 'rewardLimitReached' }

const REWARD_PROBLEMS = {
  insufficientCoins: 'rewardUncovered',
  limitReached: 'rewardLimitReached',
} as const

export interface ReviewedLine {
  /** Has today's name and price, unless the menu can no longer price it. */
  line: BagLine
  problem: BagLineProblem | null
  /** The price when the line was added, if it has changed since. */
  previousUnitCents: number | null
  /** The reward that pays for the line. */
  reward: Reward | null
  /** An affordable reward that could cover one unit of a paid line. */
  redeemableReward: Reward | null
}

export interface ReviewContext {
  menuIndex: MenuIndex
  rewards: readonly Reward[]
  coinBalance: number
}

export function findEntryReward(
  entry: MenuEntry,
  rewards: readonly Reward[],
): Reward | null {
  return (
    rewards.find(({ rewardClass }) => rewardClass === entry.rewardClass) ?? null
  )
}

export function createUncheckedLine(line: BagLine): ReviewedLine {
  return {
    line,
    problem: null,
    previousUnitCents: null,
    reward: null,
    redeemableReward: null,
  }
}

function getRewardStatus(
  reward: Reward,
  lines: readonly BagLine[],
  context: ReviewContext,
) {
  return getRewardAvailability(reward, { ...context, lines }).status
}

function reviewLine(
  line: BagLine,
  lines: readonly BagLine[],
  context: ReviewContext,
): ReviewedLine {
  const reward = context.rewards.find(({ id }) => id === line.rewardId) ?? null
  const pricing = priceLine(line, context.menuIndex, context.rewards)
  if (!pricing.ok) {
    return { ...createUncheckedLine(line), reward, problem: pricing.problem }
  }

  const hasPriceChanged = pricing.line.unitCents !== line.unitCents
  const entryReward = findEntryReward(pricing.line.entry, context.rewards)
  const isRedeemable =
    !reward &&
    entryReward &&
    getRewardStatus(entryReward, lines, context) === 'available'
  return {
    line: { ...createLineDraft(pricing.line), id: line.id },
    problem: null,
    previousUnitCents: hasPriceChanged ? line.unitCents : null,
    reward,
    redeemableReward: isRedeemable ? entryReward : null,
  }
}

/** Checks `lines` against the menu. The balance covers rewards in bag order. */
export function reviewBagLines(
  lines: readonly BagLine[],
  context: ReviewContext,
): ReviewedLine[] {
  const coveredLines: BagLine[] = []
  return lines.map((line) => {
    const reviewedLine = reviewLine(line, lines, context)
    if (!reviewedLine.reward || reviewedLine.problem) return reviewedLine
    const status = getRewardStatus(reviewedLine.reward, coveredLines, context)
    if (status !== 'available') {
      return { ...reviewedLine, problem: { reason: REWARD_PROBLEMS[status] } }
    }
    coveredLines.push(line)
    return reviewedLine
  })
}

/**
 * The lines that a move to the location of `menuIndex` removes. A line with
 * only an unavailable option stays, so that another option can be chosen.
 */
export function findUnavailableLines(
  lines: readonly BagLine[],
  menuIndex: MenuIndex,
): BagLine[] {
  return lines.filter(({ itemId }) => !menuIndex.get(itemId)?.available)
}
