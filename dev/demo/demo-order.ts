import type { Mode } from '@second-steep/domain/fulfilment'

import type { DemoLocationName } from './locations'

export interface DemoLine {
  item: string
  /** Option names; a required group that none belongs to takes its default. */
  options?: string[]
  qty?: number
  request?: string
  isReward?: boolean
}

/** A past order. Defaults: Pickup at Alder Street, no tip, completed. */
export interface DemoOrder {
  daysAgo: number
  /** "HH:mm" on the cafe's wall clock. */
  time: string
  lines: DemoLine[]
  location?: DemoLocationName
  mode?: Mode
  tableNumber?: number
  tipPercentage?: number
  cancelReason?: string
}
