import { useTranslation } from 'react-i18next'

import type { StackRouteProps } from '@/app/routes'
import { IllustratedBanner } from '@/components/illustrations/illustrated-banner'
import { StackScreen } from '@/components/layout/stack-screen'
import { AccountGroup } from '@/components/profile/account-group'
import { AppearanceRow } from '@/components/profile/appearance-row'
import { CafesGroup } from '@/components/profile/cafes-group'
import { DetailsGroup } from '@/components/profile/details-group'
import { MemberSummary } from '@/components/profile/member-summary'
import { NotificationsRow } from '@/components/profile/notifications-row'
import { RowGroup } from '@/components/profile/row-group'
import { SavedCardsGroup } from '@/components/profile/saved-cards-group'
import { LoadFailure } from '@/components/ui/load-failure'
import { Notice } from '@/components/ui/notice'
import { PillButton } from '@/components/ui/pill-button'
import { SkeletonGroup } from '@/components/ui/skeleton'
import { SkeletonPanel } from '@/components/ui/skeleton-panel'
import { useAccountDeletion } from '@/hooks/auth/use-account-exit'
import { useMember } from '@/hooks/member/use-member'
import { useIsSignedIn } from '@/stores/session.store'

function MemberSections() {
  const { data: member, error, refetch } = useMember()
  if (member) {
    return (
      <>
        <MemberSummary member={member} />
        <DetailsGroup member={member} />
        <SavedCardsGroup />
      </>
    )
  }
  if (error) return <LoadFailure error={error} onRetry={refetch} />
  return (
    <SkeletonGroup>
      <SkeletonPanel rowCount={3} />
    </SkeletonGroup>
  )
}

export function ProfileScreen({ navigation }: StackRouteProps<'Profile'>) {
  const { t } = useTranslation(['profile', 'common'])
  const isSignedIn = useIsSignedIn()
  const member = useMember().data
  const deletion = useAccountDeletion()

  function openSignIn() {
    deletion.reset()
    navigation.navigate('SignIn')
  }

  return (
    // The key resets the scroll offset after a sign-out.
    <StackScreen key={String(isSignedIn)} title={t('title')}>
      {deletion.isSuccess && (
        <Notice variant="success" title={t('deletion.done')} />
      )}
      {isSignedIn ? (
        <MemberSections />
      ) : (
        <>
          <IllustratedBanner
            scene="teacup"
            title={t('guest.title')}
            message={t('guest.message')}
          />
          <PillButton label={t('common:signIn')} onPress={openSignIn} />
        </>
      )}
      <RowGroup title={t('preferences')}>
        {member && <NotificationsRow member={member} />}
        <AppearanceRow />
      </RowGroup>
      <CafesGroup />
      {isSignedIn && <AccountGroup deletion={deletion} />}
    </StackScreen>
  )
}
