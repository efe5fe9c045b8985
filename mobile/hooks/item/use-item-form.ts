import { type BagLine, clampQuantity } from '@second-steep/domain/bag'
import { specialRequestSchema } from '@second-steep/domain/contracts/checkout'
import type { MenuEntry } from '@second-steep/domain/menu-index'
import {
  getDefaultOptionIds,
  getSelectedOptions,
} from '@second-steep/domain/options'
import { calculateUnitCents, priceEntry } from '@second-steep/domain/pricing'
import { useMemo, useState } from 'react'

import type { StackRoutes } from '@/app/routes'
import { useBagStore } from '@/stores/bag.store'

import { useItemReward } from './use-item-reward'

type ItemParams = StackRoutes['Item']

/** Route params take priority over the edited line, then the defaults apply. */
function getInitialValues(
  entry: MenuEntry,
  params: ItemParams,
  lines: BagLine[],
) {
  const line = lines.find(
    ({ id, itemId }) => id === params.lineId && itemId === entry.id,
  )
  return {
    optionIds:
      params.optionIds ?? line?.optionIds ?? getDefaultOptionIds(entry),
    qty: clampQuantity(params.qty ?? line?.qty ?? 1),
    request: params.request ?? line?.request ?? '',
    isReward: Boolean(params.rewardId ?? line?.rewardId),
  }
}

function findRequestError(request: string): string | undefined {
  // Returning early keeps zod from loading when the screen opens.
  if (request === '') return undefined
  return specialRequestSchema.safeParse(request).error?.issues[0]?.message
}

export function useItemForm(entry: MenuEntry, params: ItemParams) {
  // A snapshot, so that saving does not alter the screen while it closes.
  const [lines] = useState(() => useBagStore.getState().lines)
  const [initialValues] = useState(() => getInitialValues(entry, params, lines))
  const [chosenOptionIds, setOptionIds] = useState(initialValues.optionIds)
  const [chosenQty, setQty] = useState(initialValues.qty)
  const [request, setRequest] = useState(initialValues.request)
  const [isReward, setIsReward] = useState(initialValues.isReward)

  const otherLines = lines.filter(({ id }) => id !== params.lineId)
  const rewardOffer = useItemReward(entry, otherLines)
  const reward = isReward ? rewardOffer.reward : null
  const qty = isReward ? 1 : chosenQty
  // A removed or sold-out option is deselected, never replaced by another.
  // Without useMemo, each keystroke in `request` renders every option group.
  const optionIds = useMemo(
    () =>
      getSelectedOptions(entry, chosenOptionIds)
        .filter(({ available }) => available)
        .map(({ id }) => id),
    [entry, chosenOptionIds],
  )

  return {
    optionIds,
    qty,
    request,
    isReward,
    setOptionIds,
    setQty,
    setRequest,
    setIsReward,
    rewardOffer,
    isEditing: otherLines.length < lines.length,
    hasUnsavedRequest:
      request.trim() !== '' && request !== initialValues.request,
    requestError: findRequestError(request),
    totalCents: qty * calculateUnitCents(entry, optionIds, isReward),
    pricing: priceEntry(
      entry,
      { qty, optionIds, request, rewardId: reward?.id },
      reward ? [reward] : [],
    ),
  }
}

export type ItemFormState = ReturnType<typeof useItemForm>
