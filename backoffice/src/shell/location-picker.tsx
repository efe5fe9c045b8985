import { IoLocationSharp } from 'react-icons/io5'

import { PillSelect } from '../components/pill-select'
import { usePreferences } from './preferences.store'
import { useShell } from './shell-context'

const ALL_LOCATIONS_OPTION = { value: '', label: 'All locations' }

interface LocationSelectProps {
  value: string
  hasAllOption?: boolean
  onChange: (locationId: string) => void
}

export function LocationSelect({
  hasAllOption,
  ...selectProps
}: LocationSelectProps) {
  const { locations } = useShell()
  const options = locations.map(({ id, name }) => ({ value: id, label: name }))
  return (
    <PillSelect
      label="Location"
      icon={IoLocationSharp}
      options={hasAllOption ? [ALL_LOCATIONS_OPTION, ...options] : options}
      {...selectProps}
    />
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
