export const MODES = ['pickup', 'dineIn', 'downstairs'] as const
export type Mode = (typeof MODES)[number]

export function isTakingOrders(location: {
  isOpen: boolean
  accepting: boolean
}): boolean {
  return location.isOpen && location.accepting
}
