import { create } from 'zustand'
import { persist } from 'zustand/middleware'

interface Preferences {
  locationId: string | null
  isSoundOn: boolean
}

/** Settings of this device, which outlive a staff session. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ locationId: null, isSoundOn: true }), {
    name: 'second-steep.backoffice.preferences',
  }),
)
