import { Card } from '../../../components/card'
import { AvailabilitySwitch } from '../availability-switch'
import type { filterOptions } from './stock-filter'

interface MatchingOptionsProps {
  options: ReturnType<typeof filterOptions>
  locationId: string
}

export function MatchingOptions({ options, locationId }: MatchingOptionsProps) {
  if (options.length === 0) return null
  return (
    <Card title="Options">
      <ul className="-my-2.5 divide-y divide-line">
        {options.map((option) => (
          <li key={option.id} className="flex items-center gap-4 py-2.5">
            <div className="min-w-0 flex-1 break-words">
              <p className="font-semibold">{option.name}</p>
              <p className="text-sm text-muted">{option.groupName}</p>
            </div>
            <AvailabilitySwitch
              key={locationId}
              collection="options"
              record={option}
              locationId={locationId}
            />
          </li>
        ))}
      </ul>
    </Card>
  )
}
