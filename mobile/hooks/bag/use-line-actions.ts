import { useNavigation } from '@react-navigation/native'
import { type BagLine, createLineDraft } from '@second-steep/domain/bag'
import {
  getRestoreIndex,
  listBagRows,
  type Removal,
} from '@second-steep/domain/bag-removals'
import type { ReviewedLine } from '@second-steep/domain/bag-review'
import type { Reward } from '@second-steep/domain/contracts/reward'
import { priceLine } from '@second-steep/domain/pricing'
import { useState } from 'react'

import { useCurrentMenu } from '@/hooks/catalog/use-catalog'
import { playTapHaptic } from '@/lib/feedback'
import { useBagStore } from '@/stores/bag.store'

export function useLineActions(lines: ReviewedLine[]) {
  const navigation = useNavigation()
  const { menuIndex } = useCurrentMenu()
  const bag = useBagStore()
  const [removals, setRemovals] = useState<Removal[]>([])
  const [isBagFull, setIsBagFull] = useState(false)
  const rows = listBagRows(lines, removals)

  function removeLine(lineId: string) {
    const line = bag.lines.find(({ id }) => id === lineId)
    if (!line) return
    const rowIndex = rows.findIndex((row) => row.line.id === lineId)
    playTapHaptic()
    bag.removeLine(lineId)
    setRemovals((current) => [...current, { line, rowIndex }])
    setIsBagFull(false)
  }

  function undoRemoval(removal: Removal) {
    const isRestored = bag.insertLine(
      removal.line,
      getRestoreIndex(rows, removal),
    )
    if (isRestored)
      setRemovals((current) => current.filter((other) => other !== removal))
    setIsBagFull(!isRestored)
  }

  /** A null `reward` turns a reward line into a paid line. */
  function setLineReward(line: BagLine, reward: Reward | null) {
    if (!menuIndex) return
    const selection = { ...line, rewardId: reward?.id }
    const pricing = priceLine(selection, menuIndex, reward ? [reward] : [])
    if (!pricing.ok) return
    playTapHaptic()
    setIsBagFull(!bag.replaceLine(line.id, createLineDraft(pricing.line)))
  }

  return {
    rows,
    isBagFull,
    removeLine,
    undoRemoval,
    setLineReward,
    setQuantity: bag.setQuantity,
    editLine: ({ id, itemId }: BagLine) =>
      navigation.navigate('Item', { itemId, lineId: id }),
  }
}

export type LineActions = ReturnType<typeof useLineActions>
