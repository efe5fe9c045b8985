import { useNavigation } from '@react-navigation/native'
import { countBagItems } from '@second-steep/domain/bag'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/app-text'
import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'
import {
  describeBagChange,
  describePriceChanges,
} from '@/lib/text/describe-reorder'
import { useBagStore } from '@/stores/bag.store'
import { type PlannedReorder, useReorderStore } from '@/stores/reorder.store'

import { SkippedLineNote } from './skipped-line-note'

function clearOutcome() {
  useReorderStore.setState({ outcome: null })
}

function PlanNotice({ outcome }: { outcome: PlannedReorder }) {
  const { t } = useTranslation(['history', 'common'])
  const { order, plan, locationName, previousBag } = outcome
  const bag = useBagStore()
  const count = countBagItems(plan.added.map(({ line }) => line))
  // After a later edit, restoring the previous bag would discard that edit.
  const canUndo = count > 0 && bag.lines === plan.bagLines

  function undoReorder() {
    bag.updateBag(previousBag)
    clearOutcome()
  }

  return (
    <Notice
      title={t(count > 0 ? 'reorder.added' : 'reorder.nothingAdded', {
        count,
        number: order.number,
      })}
      action={
        canUndo ? (
          <TextButton label={t('common:undo')} onPress={undoReorder} />
        ) : (
          <TextButton label={t('common:dismiss')} onPress={clearOutcome} />
        )
      }
    >
      {plan.skipped.map((skippedLine) => (
        <SkippedLineNote
          key={skippedLine.line.id}
          skippedLine={skippedLine}
          locationName={locationName}
        />
      ))}
      {[...describePriceChanges(plan), ...describeBagChange(outcome)].map(
        (sentence) => (
          <AppText key={sentence} size="secondary">
            {sentence}
          </AppText>
        ),
      )}
    </Notice>
  )
}

/** What the last reorder did to the bag. It lasts until the bag is closed. */
export function ReorderNotice() {
  const { t } = useTranslation('history')
  const navigation = useNavigation()
  const outcome = useReorderStore((state) => state.outcome)

  useEffect(
    () => navigation.addListener('beforeRemove', clearOutcome),
    [navigation],
  )

  if (!outcome) return null
  if (outcome.kind === 'planned') return <PlanNotice outcome={outcome} />
  return (
    <Notice
      variant="danger"
      title={t('reorder.nothingAdded', { number: outcome.order.number })}
      message={outcome.message}
    />
  )
}
