import type { Cafe } from '@second-steep/domain/contracts/cafe'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { StaffAccount } from '@second-steep/domain/contracts/staff/account'
import { createContext, use } from 'react'

interface Shell {
  staff: StaffAccount
  isOwner: boolean
  cafe: Cafe
  locations: CafeLocation[]
  /** The selected location; undefined only when `locations` is empty. */
  location: CafeLocation | undefined
}

export const ShellContext = createContext<Shell | null>(null)

export function useShell(): Shell {
  const shell = use(ShellContext)
  if (!shell) throw new Error('useShell was called outside ShellContext')
  return shell
}
