import { Page } from '../../components/page'
import { NoLocation } from '../../shell/no-location'

export function MenuPage() {
  return (
    <Page title="Menu">
      <NoLocation />
    </Page>
  )
}
