import type { StaffRole } from '@second-steep/domain/contracts/staff/account'
import type { Mode } from '@second-steep/domain/fulfilment'

export const ROLE_NAMES: Record<StaffRole, string> = {
  owner: 'Owner',
  barista: 'Barista',
}

export const MODE_NAMES: Record<Mode, string> = {
  pickup: 'Pickup',
  dineIn: 'Dine in',
  downstairs: 'Downstairs',
}
