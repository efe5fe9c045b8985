import { formatPhone } from '@second-steep/domain/phone'

import { listLocations } from '../catalog-cache/snapshot'
import type { ServerContext } from '../context'

export async function listLocationContacts({
  catalog,
  clock,
  settings,
}: ServerContext) {
  const locations = listLocations(await catalog.getSnapshot(), clock.now())
  return locations.map(({ id, name, address, phone }) => ({
    id,
    name,
    address,
    phone,
    formattedPhone: formatPhone(phone, settings.CAFE_COUNTRY),
  }))
}
