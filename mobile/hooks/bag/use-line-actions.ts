import { useNavigation } from '@react-navigation/native'
import { type BagLine, createLineDraft } from '@second-steep/domain/bag'
import type { Reward } from '@second-steep/domain/contracts/reward'
import { priceLine } from '@second-steep/domain/pricing'
import { useState } from 'react'

import { useCurrentMenu } from '@/hooks/catalog/use-catalog'
import { playTapHaptic } from '@/lib/feedback'
import { useBagStore } from '@/stores/bag.store'

interface Removal {
  line: BagLine
  index: number
}

export function useLineActions() {
  const navigation = useNavigation()
  const { menuIndex } = useCurrentMenu()
  const bag = useBagStore()
  const [removal, setRemoval] = useState<Removal | null>(null)
  const [isBagFull, setIsBagFull] = useState(false)

  function removeLine(lineId: string) {
    const index = bag.lines.findIndex(({ id }) => id === lineId)
    const line = bag.lines[index]
    if (!line) return
    playTapHaptic()
    bag.removeLine(lineId)
    setRemoval({ line, index })
    setIsBagFull(false)
  }

  function undoRemoval() {
    if (!removal) return
    if (bag.insertLine(removal.line, removal.index)) setRemoval(null)
    else setIsBagFull(true)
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
    removal,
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
