import { Page } from '../../components/page'
import { NoLocation } from '../../shell/no-location'

export function LocationsPage() {
  return (
    <Page title="Locations">
      <NoLocation />
    </Page>
  )
}
