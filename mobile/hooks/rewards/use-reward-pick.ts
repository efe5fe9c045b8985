import { type BagLine, createLineDraft } from '@second-steep/domain/bag'
import type { Reward } from '@second-steep/domain/contracts/reward'
import type { RewardChoice } from '@second-steep/domain/reward-choices'
import { useState } from 'react'

import { playSuccessHaptic, playTapHaptic } from '@/lib/feedback'
import { useBagStore } from '@/stores/bag.store'

export interface RewardPick {
  choice: RewardChoice
  line: BagLine
  replacedLine: BagLine | undefined
}

/** Adds a reward line to the bag, or swaps `replacedLineId`, with undo. */
export function useRewardPick(
  reward: Reward,
  replacedLineId: string | undefined,
) {
  const [pick, setPick] = useState<RewardPick | null>(null)
  const [isBagFull, setIsBagFull] = useState(false)

  function addChoice(choice: RewardChoice) {
    const { lines, addLine, replaceLine } = useBagStore.getState()
    const replacedLine = lines.find(({ id }) => id === replacedLineId)
    const draft = createLineDraft({
      entry: choice.entry,
      options: choice.options,
      qty: 1,
      // A request can name an allergy, so a swap keeps it.
      request: replacedLine?.request ?? null,
      reward,
      unitCents: choice.extrasCents,
    })
    const isSaved = replacedLine
      ? replaceLine(replacedLine.id, draft)
      : addLine(draft)
    setIsBagFull(!isSaved)

    const lineIndex = replacedLine ? lines.indexOf(replacedLine) : lines.length
    const line = useBagStore.getState().lines[lineIndex]
    if (!isSaved || !line) return
    playSuccessHaptic()
    setPick({ choice, line, replacedLine })
  }

  function undoPick({ line, replacedLine }: RewardPick) {
    const { removeLine, replaceLine } = useBagStore.getState()
    if (replacedLine) replaceLine(line.id, replacedLine)
    else removeLine(line.id)
    playTapHaptic()
    setPick(null)
  }

  return { pick, isBagFull, addChoice, undoPick }
}
