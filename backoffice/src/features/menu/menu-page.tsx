import { useState } from 'react'
import { useNavigate, useParams } from 'react-router'

import { useStaffMenuQuery } from '../../api/menu'
import { Page } from '../../components/page'
import { Pills } from '../../components/pills'
import { QueryView } from '../../components/query-view'
import { LocationSelect } from '../../shell/location-picker'
import { NoLocation } from '../../shell/no-location'
import { useShell } from '../../shell/shell-context'
import { ArchiveSection } from './archive-section'
import { CategoriesSection } from './categories/categories-section'
import { ItemsSection } from './items/items-section'
import { OptionsSection } from './options/options-section'
import { RewardsSection } from './rewards/rewards-section'

const ITEMS_SECTION = { value: 'items', label: 'Items', Section: ItemsSection }

/** The sections with sold-out switches, and the only ones a barista sees. */
const STOCK_SECTIONS = [
  ITEMS_SECTION,
  { value: 'options', label: 'Options', Section: OptionsSection },
]

const OWNER_SECTIONS = [
  ...STOCK_SECTIONS,
  { value: 'categories', label: 'Categories', Section: CategoriesSection },
  { value: 'rewards', label: 'Rewards', Section: RewardsSection },
  { value: 'archived', label: 'Archived', Section: ArchiveSection },
]

export function MenuPage() {
  const { isOwner, locations, location: deviceLocation } = useShell()
  // Page state: changing the device's location would silence its own kitchen.
  const [locationId, setLocationId] = useState<string>()
  const location =
    locations.find(({ id }) => id === locationId) ?? deviceLocation
  const menuQuery = useStaffMenuQuery()
  const navigate = useNavigate()
  const sectionPath = useParams()['*']
  const sections = isOwner ? OWNER_SECTIONS : STOCK_SECTIONS
  const section =
    sections.find(({ value }) => value === sectionPath) ?? ITEMS_SECTION
  const isStockSection = STOCK_SECTIONS.some(
    ({ value }) => value === section.value,
  )

  if (!location) {
    return (
      <Page title="Menu">
        <NoLocation />
      </Page>
    )
  }
  return (
    <Page
      title="Menu"
      description={
        isStockSection
          ? `Switch off what has sold out at ${location.name}. Customers see it at once.`
          : 'Changes here apply to every location.'
      }
      actions={
        isStockSection && (
          <LocationSelect value={location.id} onChange={setLocationId} />
        )
      }
    >
      <Pills
        label="Menu sections"
        options={sections}
        value={section.value}
        onChange={(path) => navigate(`/menu/${path}`, { replace: true })}
      />
      <QueryView query={menuQuery}>
        {(menu) => <section.Section menu={menu} location={location} />}
      </QueryView>
    </Page>
  )
}
