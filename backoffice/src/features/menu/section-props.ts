import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { StaffMenu } from '@second-steep/domain/contracts/staff/catalog'

export interface SectionProps {
  menu: StaffMenu
  /** The location that the sold-out switches apply to. */
  location: CafeLocation
}
