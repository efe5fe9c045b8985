import { isRemoval, type Removal } from '@second-steep/domain/bag-removals'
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

function RemovalNotice({
  removal,
  onUndo,
}: {
  removal: Removal
  onUndo(removal: Removal): void
}) {
  const { t } = useTranslation(['bag', 'common'])
  const name = describeLineName(removal.line)
  return (
    <Notice
      icon="trash-outline"
      title={t('line.removed', { name })}
      action={
        <TextButton
          label={t('common:undo')}
          aria-label={t('line.undoLabel', { name })}
          onPress={() => onUndo(removal)}
        />
      }
    />
  )
}

export function BagLines({ actions }: { actions: LineActions }) {
  const [swap, setSwap] = useState<{
    replacedLineId: string
    reward: Reward
    isOpen: boolean
  }>()

  return (
    <>
      {actions.rows.map((row) =>
        isRemoval(row) ? (
          <RemovalNotice
            key={row.line.id}
            removal={row}
            onUndo={actions.undoRemoval}
          />
        ) : (
          <SwipeToRemove
            key={row.line.id}
            onRemove={() => actions.removeLine(row.line.id)}
          >
            <BagLineCard
              {...row}
              actions={actions}
              onSwap={(replacedLineId, reward) =>
                setSwap({ replacedLineId, reward, isOpen: true })
              }
            />
          </SwipeToRemove>
        ),
      )}
      {swap && (
        <RewardChooserSheet
          {...swap}
          onClose={() => setSwap({ ...swap, isOpen: false })}
        />
      )}
    </>
  )
}
