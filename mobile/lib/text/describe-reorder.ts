import { formatCents } from '@second-steep/domain/money'
import type { ReorderPlan, SkippedLine } from '@second-steep/domain/reorder'
import { t } from 'i18next'

import type { PlannedReorder } from '@/stores/reorder.store'

export function describeSkippedLine(
  { line, problem }: SkippedLine,
  location: string,
): string {
  const { name } = line
  switch (problem.reason) {
    case 'optionRemoved':
    case 'optionSoldOut': {
      const option = line.options.find(
        ({ id }) => id === problem.optionId,
      )?.name
      return t(`history:reorder.skipped.${problem.reason}`, { name, option })
    }
    case 'choiceRequired':
    case 'tooManyOptions':
      return t('history:reorder.skipped.choicesChanged', {
        name,
        group: problem.groupName,
      })
    case 'itemRemoved':
    case 'rewardIneligible':
      return t('history:reorder.skipped.itemRemoved', { name })
    default:
      return t(`history:reorder.skipped.${problem.reason}`, { name, location })
  }
}

/** One sentence for each distinct line that costs other than it did. */
export function describePriceChanges(plan: ReorderPlan): string[] {
  const sentences = plan.added.flatMap(
    ({ line, unitCents, previousUnitCents }) => {
      const values = {
        name: line.name,
        price: formatCents(unitCents),
        previousPrice: formatCents(previousUnitCents),
      }
      if (line.isReward) return t('history:reorder.wasReward', values)
      return unitCents === previousUnitCents
        ? []
        : t('history:reorder.priceChanged', values)
    },
  )
  return [...new Set(sentences)]
}

/** At most one sentence on the bag's location and mode. */
export function describeBagChange(outcome: PlannedReorder): string[] {
  const {
    order,
    plan,
    locationName: location,
    adoptedMode,
    previousBag,
  } = outcome
  if (plan.added.length === 0) return [t('history:reorder.bagUnchanged')]
  if (adoptedMode) {
    return [
      t('history:reorder.adopted', {
        mode: t(`mode.${adoptedMode}`),
        location,
      }),
    ]
  }
  if (previousBag.locationId === order.locationId) return []
  return [
    t('history:reorder.keptLocation', {
      orderLocation: order.locationName,
      location,
    }),
  ]
}
