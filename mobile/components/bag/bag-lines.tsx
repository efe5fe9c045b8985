import type { ReviewedLine } from '@second-steep/domain/bag-review'
import type { Reward } from '@second-steep/domain/contracts/reward'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RewardChooserSheet } from '@/components/rewards/reward-chooser-sheet'
import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'
import type { LineActions } from '@/hooks/bag/use-line-actions'
import { describeLineName } from '@/lib/text/describe-order'

import { BagLineCard } from './bag-line-card'
import { SwipeToRemove } from './swipe-to-remove'

interface Props {
  lines: ReviewedLine[]
  actions: LineActions
}

export function BagLines({ lines, actions }: Props) {
  const { t } = useTranslation(['bag', 'common'])
  const [swap, setSwap] = useState<{
    replacedLineId: string
    reward: Reward
    isOpen: boolean
  }>()

  const rows = lines.map((reviewedLine) => (
    <SwipeToRemove
      key={reviewedLine.line.id}
      onRemove={() => actions.removeLine(reviewedLine.line.id)}
    >
      <BagLineCard
        {...reviewedLine}
        actions={actions}
        onSwap={(replacedLineId, reward) =>
          setSwap({ replacedLineId, reward, isOpen: true })
        }
      />
    </SwipeToRemove>
  ))

  // Undo takes the removed line's position, so it is in view in a long bag.
  if (actions.removal) {
    const { line, index } = actions.removal
    const undoNotice = (
      <Notice
        key="removal"
        icon="trash-outline"
        title={t('line.removed', { name: describeLineName(line) })}
        action={
          <TextButton label={t('common:undo')} onPress={actions.undoRemoval} />
        }
      />
    )
    rows.splice(index, 0, undoNotice)
  }

  return (
    <>
      {rows}
      {swap && (
        <RewardChooserSheet
          {...swap}
          onClose={() => setSwap({ ...swap, isOpen: false })}
        />
      )}
    </>
  )
}
