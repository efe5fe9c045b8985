import type { Mode } from '@second-steep/domain/fulfilment'

import type { IconName } from '@/components/ui/icon'

export const MODE_ICONS: Record<Mode, IconName> = {
  pickup: 'storefront-outline',
  dineIn: 'restaurant-outline',
  downstairs: 'arrow-down-circle-outline',
}
