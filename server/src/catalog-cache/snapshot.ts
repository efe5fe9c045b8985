import { hash } from 'node:crypto'
import { gzipSync } from 'node:zlib'

import type { Reward } from '@second-steep/domain/contracts/reward'
import type {
  StaffLocation,
  StaffMenu,
} from '@second-steep/domain/contracts/staff/catalog'
import {
  buildLocationMenu,
  omitArchived,
} from '@second-steep/domain/location-menu'
import { buildMenuIndex, type MenuIndex } from '@second-steep/domain/menu-index'
import { getOpeningState } from '@second-steep/domain/opening-hours'

import { MINUTE_MS } from '../time'
import type { CatalogRecords } from './load-catalog'

type LocationRow = CatalogRecords['locations'][number]

export interface LocationSnapshot {
  getLocation(now: Date): StaffLocation
  menuIndex: MenuIndex
  menuJson: Buffer
  gzippedMenuJson: Buffer
  menuEtag: string
}

/** Shared by concurrent requests, so nothing in it may be mutated. */
export interface CatalogSnapshot {
  locations: ReadonlyMap<string, LocationSnapshot>
  rewards: Reward[]
  staffMenu: StaffMenu
}

export function toStaffLocation(
  { position, ...row }: LocationRow,
  now: Date,
): StaffLocation {
  return { ...row, ...getOpeningState(row, now) }
}

/** getOpeningState is slow, and its result is constant within a minute. */
function createLocationGetter(row: LocationRow) {
  let cached: { epochMinute: number; location: StaffLocation } | undefined
  return (now: Date) => {
    const epochMinute = Math.floor(now.getTime() / MINUTE_MS)
    if (cached?.epochMinute !== epochMinute) {
      cached = { epochMinute, location: toStaffLocation(row, now) }
    }
    return cached.location
  }
}

function buildLocationSnapshot(
  row: LocationRow,
  staffMenu: StaffMenu,
): LocationSnapshot {
  const menu = buildLocationMenu(staffMenu, row.id)
  const menuJson = Buffer.from(JSON.stringify(menu))
  return {
    getLocation: createLocationGetter(row),
    menuIndex: buildMenuIndex(menu),
    menuJson,
    gzippedMenuJson: gzipSync(menuJson),
    menuEtag: `"${hash('sha256', menuJson, 'base64url')}"`,
  }
}

export function buildSnapshot({
  locations,
  ...staffMenu
}: CatalogRecords): CatalogSnapshot {
  return {
    locations: new Map(
      omitArchived(locations).map((row) => [
        row.id,
        buildLocationSnapshot(row, staffMenu),
      ]),
    ),
    rewards: staffMenu.rewards,
    staffMenu,
  }
}

export function listLocations(
  snapshot: CatalogSnapshot,
  now: Date,
): StaffLocation[] {
  return [...snapshot.locations.values()].map(({ getLocation }) =>
    getLocation(now),
  )
}
