import { cx } from 'class-variance-authority'

import { type AvailabilityTarget, useSetAvailability } from '../../api/menu'
import { Switch } from '../../components/switch'

interface AvailabilitySwitchProps extends Omit<AvailabilityTarget, 'id'> {
  record: { id: string; name: string; soldOutLocationIds: string[] }
}

export function AvailabilitySwitch({
  record,
  ...target
}: AvailabilitySwitchProps) {
  const mutation = useSetAvailability({ ...target, id: record.id })
  const isInStock = mutation.isPending
    ? mutation.variables
    : !record.soldOutLocationIds.includes(target.locationId)

  return (
    <label className="flex w-32 shrink-0 cursor-pointer items-center justify-end gap-3">
      <span
        className={cx(
          'text-sm',
          isInStock ? 'text-muted' : 'font-semibold text-danger',
        )}
      >
        {isInStock ? 'In stock' : 'Sold out'}
      </span>
      <Switch
        label={`${record.name} in stock`}
        isLabelHidden
        checked={isInStock}
        onChange={mutation.mutate}
      />
    </label>
  )
}
