import {
  createUncheckedLine,
  reviewBagLines,
  type ReviewContext,
} from '@second-steep/domain/bag-review'
import { findCheckoutBlocker } from '@second-steep/domain/checkout-blocker'
import { calculateCoinsEarned } from '@second-steep/domain/coins'
import { calculateOrderTotals } from '@second-steep/domain/pricing'
import { calculateCoinsSpent } from '@second-steep/domain/rewards'
import { useTranslation } from 'react-i18next'

import { useCurrentMenu, useRewards } from '@/hooks/catalog/use-catalog'
import { useCurrentLocation } from '@/hooks/catalog/use-locations'
import { useMember } from '@/hooks/member/use-member'
import { useIsOnline } from '@/hooks/use-is-online'
import { useBagStore } from '@/stores/bag.store'

/** Null until everything that the bag's lines depend on has loaded. */
function useReviewContext(hasRewardLines: boolean): ReviewContext | null {
  const { menuIndex } = useCurrentMenu()
  const rewards = useRewards().data
  const coinBalance = useMember().data?.coinBalance

  const canCheckRewards = rewards !== undefined && coinBalance !== undefined
  if (!menuIndex || (hasRewardLines && !canCheckRewards)) return null
  return { menuIndex, rewards: rewards ?? [], coinBalance: coinBalance ?? 0 }
}

/** The bag at today's prices. `totals` have no tip. */
export function useBagReview() {
  const { t } = useTranslation('bag')
  const storedLines = useBagStore((state) => state.lines)
  const mode = useBagStore((state) => state.mode)
  const tableNumber = useBagStore((state) => state.tableNumber)
  const location = useCurrentLocation()
  const isOnline = useIsOnline()
  const tier = useMember().data?.tier ?? 'sprout'
  const context = useReviewContext(storedLines.some((line) => line.isReward))

  const lines = context
    ? reviewBagLines(storedLines, context)
    : storedLines.map(createUncheckedLine)
  const pricedLines = lines.map(({ line }) => line)
  const totals = calculateOrderTotals(pricedLines, location?.taxRate ?? '0', 0)
  const bag = { lines, location, mode, tableNumber }
  const blocker = findCheckoutBlocker({
    ...bag,
    isOnline,
    isChecked: context !== null,
  })

  return {
    ...bag,
    pricedLines,
    totals,
    coinsSpent: calculateCoinsSpent(pricedLines, context?.rewards ?? []),
    coinsEarned: calculateCoinsEarned(totals.subtotalCents, tier),
    blocker,
    blockerMessage: blocker && t(`blocker.${blocker}`),
  }
}

export type BagReview = ReturnType<typeof useBagReview>
