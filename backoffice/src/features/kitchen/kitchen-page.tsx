import { Page } from '../../components/page'
import { NoLocation } from '../../shell/no-location'

export function KitchenPage() {
  return (
    <Page title="Kitchen">
      <NoLocation />
    </Page>
  )
}
