import {
  createContext,
  type PropsWithChildren,
  use,
  useEffect,
  useState,
} from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { ScreenBody } from '@/components/layout/screen-body'
import { PillButton } from '@/components/ui/pill-button'
import { StateMessage } from '@/components/ui/state-message'
import { useMember } from '@/hooks/member/use-member'
import { useServices } from '@/hooks/use-services'

const HasRecoveredContext = createContext(false)

/** True after a crash: the launch link may be its cause, so it must not reopen. */
export function useHasRecoveredFromCrash(): boolean {
  return use(HasRecoveredContext)
}

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()
  return (
    <ScreenBody>
      <StateMessage
        icon="cafe-outline"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <PillButton
          label={t('crash.action')}
          onPress={() => resetErrorBoundary()}
        />
      </StateMessage>
    </ScreenBody>
  )
}

export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useServices()
  const userId = useMember().data?.id ?? null
  const [hasRecovered, setHasRecovered] = useState(false)

  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId])

  function reportCrash(error: unknown) {
    // A crash in the first render is reported before any effect has run.
    crashReporter.setUserId(userId)
    crashReporter.reportError(error)
  }

  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={reportCrash}
      onReset={() => setHasRecovered(true)}
    >
      <HasRecoveredContext value={hasRecovered}>{children}</HasRecoveredContext>
    </ErrorBoundary>
  )
}
