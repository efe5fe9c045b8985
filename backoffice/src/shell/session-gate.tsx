import type { StaffAccount } from '@second-steep/domain/contracts/staff/account'
import { useState } from 'react'

import { useCafeQuery } from '../api/cafe'
import { useSessionQuery } from '../api/session'
import { QueryView } from '../components/query-view'
import { SignInPage } from '../features/sign-in/sign-in-page'
import { AppLayout } from './app-layout'
import { usePreferences } from './preferences.store'
import { ShellContext } from './shell-context'
import { useDisconnectionWarning } from './sounds'
import { Splash } from './splash'

export function SessionGate() {
  const sessionQuery = useSessionQuery()
  const isSignedIn = Boolean(sessionQuery.data?.staff)
  const [wasSignedIn, setWasSignedIn] = useState(false)
  if (isSignedIn && !wasSignedIn) setWasSignedIn(true)

  // Signing out reloads the page, so only the server can cause this state.
  const isSessionRevoked = wasSignedIn && !isSignedIn
  useDisconnectionWarning(isSessionRevoked)

  return (
    <div className="grid min-h-dvh place-items-center">
      <QueryView query={sessionQuery} skeleton={<Splash />}>
        {({ staff }) =>
          staff ? (
            <SignedInShell staff={staff} />
          ) : (
            <SignInPage isSessionRevoked={isSessionRevoked} />
          )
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
