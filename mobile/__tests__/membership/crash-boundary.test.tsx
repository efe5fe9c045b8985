import { QueryClient } from '@tanstack/react-query'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { queryKeys } from '@/api/query-keys'
import { initializeI18n } from '@/i18n/initialize-i18n'
import { useHasRecoveredFromCrash } from '@/providers/crash-boundary'
import { RootProviders } from '@/providers/root-providers'

const renderError = new Error('Render failed')

let reports

function CrashingScreen() {
  if (!useHasRecoveredFromCrash()) throw renderError
  return <Text>Recovered</Text>
}

function createRecordingReporter() {
  let userId = null
  return {
    setUserId: (id) => void (userId = id),
    reportError: (error) => reports.push({ error, userId }),
  }
}

beforeEach(() => {
  reports = []
  initializeI18n()
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  })
  queryClient.setQueryData(queryKeys.user, { id: 'member-id' })
  render(
    <RootProviders
      services={{ crashReporter: createRecordingReporter() }}
      queryClient={queryClient}
    >
      <CrashingScreen />
    </RootProviders>,
  )
})

test('reports a crash in the first render with the user id', () => {
  expect(reports).toEqual([{ error: renderError, userId: 'member-id' }])
})

test('Back to Home renders the app again', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }))
  expect(screen.getByText('Recovered')).toBeOnTheScreen()
})
