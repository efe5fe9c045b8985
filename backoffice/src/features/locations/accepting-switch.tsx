import type { CafeLocation } from '@second-steep/domain/contracts/location'

import { useSetAccepting } from '../../api/locations'
import { Switch } from '../../components/switch'

export function AcceptingSwitch({ location }: { location: CafeLocation }) {
  const { isPending, variables, mutate } = useSetAccepting(location.id)
  return (
    <Switch
      label="Taking orders"
      checked={isPending ? variables : location.accepting}
      onChange={mutate}
    />
  )
}
