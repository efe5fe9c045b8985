import type { StaffAccount } from '@second-steep/domain/contracts/staff/account'

import { useCafeQuery } from '../api/cafe'
import { useSessionQuery } from '../api/session'
import { QueryView } from '../components/query-view'
import { SignInPage } from '../features/sign-in/sign-in-page'
import { AppLayout } from './app-layout'
import { usePreferences } from './preferences.store'
import { ShellContext } from './shell-context'
import { Splash } from './splash'

export function SessionGate() {
  return (
    <div className="grid min-h-dvh place-items-center">
      <QueryView query={useSessionQuery()} skeleton={<Splash />}>
        {({ staff }) =>
          staff ? <SignedInShell staff={staff} /> : <SignInPage />
        }
      </QueryView>
    </div>
  )
}

function SignedInShell({ staff }: { staff: StaffAccount }) {
  const locationId = usePreferences((preferences) => preferences.locationId)
  return (
    <QueryView query={useCafeQuery()} skeleton={<Splash />}>
      {({ cafe, locations }) => (
        <ShellContext
          value={{
            staff,
            isOwner: staff.role === 'owner',
            cafe,
            locations,
            location:
              locations.find(({ id }) => id === locationId) ?? locations[0],
          }}
        >
          <AppLayout />
        </ShellContext>
      )}
    </QueryView>
  )
}
