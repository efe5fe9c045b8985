import type { Mode } from '@second-steep/domain/fulfilment'

export const MODE_ICONS = {
  pickup: 'storefront-outline',
  dineIn: 'restaurant-outline',
  downstairs: 'arrow-down-circle-outline',
} as const satisfies Record<Mode, string>
