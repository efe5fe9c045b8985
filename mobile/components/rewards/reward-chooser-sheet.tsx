import type { Reward } from '@second-steep/domain/contracts/reward'

import { ModalSheet } from '@/components/ui/modal-sheet'

interface Props {
  reward: Reward
  isOpen: boolean
  onClose(): void
  replacedLineId?: string
}

export function RewardChooserSheet({ isOpen, onClose }: Props) {
  return <ModalSheet title="Choose" isOpen={isOpen} onClose={onClose} />
}
