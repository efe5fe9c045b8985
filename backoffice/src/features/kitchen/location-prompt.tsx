import { Button } from '../../components/button'
import { Notice } from '../../components/notice'
import { usePreferences } from '../../shell/preferences.store'
import { useShell } from '../../shell/shell-context'

/** Until its location is set, a device shows the first location's orders. */
export function LocationPrompt() {
  const { location, locations } = useShell()
  const savedId = usePreferences((preferences) => preferences.locationId)
  if (!location || location.id === savedId || locations.length < 2) return null

  return (
    <Notice
      title="Where is this device?"
      action={
        <div className="flex max-w-[40vw] flex-wrap justify-end gap-2">
          {locations.map(({ id, name }) => (
            <Button
              key={id}
              variant="surface"
              onClick={() => usePreferences.setState({ locationId: id })}
            >
              {name}
            </Button>
          ))}
        </div>
      }
    >
      It shows the orders of {location.name} until you choose.
    </Notice>
  )
}
