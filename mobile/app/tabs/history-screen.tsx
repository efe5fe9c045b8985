import { useTranslation } from 'react-i18next'

import { MemberHistory } from '@/components/history/member-history'
import { TabScreen } from '@/components/layout/tab-screen'
import { TabScrollView } from '@/components/layout/tab-scroll-view'
import { SignInPrompt } from '@/components/ui/sign-in-prompt'
import { useIsSignedIn } from '@/stores/session.store'

export function HistoryScreen() {
  const { t } = useTranslation('history')
  const isSignedIn = useIsSignedIn()
  return (
    <TabScreen title={t('title')}>
      {isSignedIn ? (
        <MemberHistory />
      ) : (
        <TabScrollView>
          <SignInPrompt
            scene="receipt"
            title={t('guest.title')}
            message={t('guest.message')}
          />
        </TabScrollView>
      )}
    </TabScreen>
  )
}
