import type { Bag } from '@second-steep/domain/bag'
import type { Order } from '@second-steep/domain/contracts/order'
import type { Mode } from '@second-steep/domain/fulfilment'
import type { ReorderPlan } from '@second-steep/domain/reorder'
import { create } from 'zustand'

export interface PlannedReorder {
  kind: 'planned'
  order: Order
  plan: ReorderPlan
  /** The location whose menu the plan used. */
  locationName: string
  /** Set when an empty bag took the order's location and mode. */
  adoptedMode: Mode | undefined
  previousBag: Bag
}

export type ReorderOutcome =
  PlannedReorder | { kind: 'menuUnavailable'; order: Order; message: string }

interface ReorderState {
  /** The id of the order or order line whose menu is being fetched. */
  pendingId: string | null
  /** Shown in the bag until that screen closes. */
  outcome: ReorderOutcome | null
}

export const useReorderStore = create<ReorderState>(() => ({
  pendingId: null,
  outcome: null,
}))
