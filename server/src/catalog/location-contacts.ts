import { formatPhone } from '@second-steep/domain/phone'

import type { ServerContext } from '../context'

export async function listLocationContacts({
  catalog,
  clock,
  settings,
}: ServerContext) {
  const { locations } = await catalog.getSnapshot()
  return [...locations.values()].map((entry) => {
    const { id, name, address, phone } = entry.getLocation(clock.now())
    return {
      id,
      name,
      address,
      phone,
      formattedPhone: formatPhone(phone, settings.CAFE_COUNTRY),
    }
  })
}
