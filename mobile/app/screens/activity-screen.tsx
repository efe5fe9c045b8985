import { useTranslation } from 'react-i18next'

import { LedgerList } from '@/components/activity/ledger-list'
import { StackFrame } from '@/components/layout/stack-frame'
import { SignInPrompt } from '@/components/ui/sign-in-prompt'
import { useIsSignedIn } from '@/stores/session.store'

export function ActivityScreen() {
  const { t } = useTranslation('rewards')
  const isSignedIn = useIsSignedIn()
  return (
    <StackFrame title={t('activity.title')}>
      {isSignedIn ? (
        <LedgerList />
      ) : (
        <SignInPrompt
          scene="teacup"
          title={t('guest.title')}
          message={t('guest.message')}
        />
      )}
    </StackFrame>
  )
}
