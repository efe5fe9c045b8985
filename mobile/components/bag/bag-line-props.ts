import type { ReviewedLine } from '@second-steep/domain/bag-review'
import type { Reward } from '@second-steep/domain/contracts/reward'

import type { LineActions } from '@/hooks/bag/use-line-actions'

export interface BagLineProps extends ReviewedLine {
  actions: LineActions
  onSwap(lineId: string, reward: Reward): void
}
