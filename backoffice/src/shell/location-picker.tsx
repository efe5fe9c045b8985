import { IoChevronDown, IoLocationSharp } from 'react-icons/io5'

import { usePreferences } from './preferences.store'
import { useShell } from './shell-context'

interface LocationSelectProps {
  /** The empty string stands for all locations. */
  value: string
  hasAllOption?: boolean
  onChange: (locationId: string) => void
}

export function LocationSelect({
  value,
  hasAllOption,
  onChange,
}: LocationSelectProps) {
  const { locations } = useShell()
  return (
    <div className="relative flex items-center">
      <IoLocationSharp
        aria-hidden
        size={18}
        className="pointer-events-none absolute left-3.5 text-accent-ink"
      />
      <select
        aria-label="Location"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="h-11 max-w-60 cursor-pointer appearance-none truncate rounded-full bg-card px-10 text-sm font-semibold"
      >
        {hasAllOption && <option value="">All locations</option>}
        {locations.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
      <IoChevronDown
        aria-hidden
        className="pointer-events-none absolute right-4"
      />
    </div>
  )
}

/** Selects the location that this device remembers. */
export function LocationPicker() {
  const { location } = useShell()
  if (!location) return null
  return (
    <LocationSelect
      value={location.id}
      onChange={(locationId) => usePreferences.setState({ locationId })}
    />
  )
}
