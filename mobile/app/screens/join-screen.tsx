import { parseInviteCode } from '@second-steep/domain/invite-code'
import { REFERRAL_BONUS_COINS } from '@second-steep/domain/limits'
import { useTranslation } from 'react-i18next'

import type { StackRouteProps } from '@/app/routes'
import { IllustratedHero } from '@/components/illustrations/illustrated-banner'
import { GuestInvitation } from '@/components/invite/guest-invitation'
import { StackScreen } from '@/components/layout/stack-screen'
import { BrowseMenuButton } from '@/components/menu/browse-menu-button'
import { PillButton } from '@/components/ui/pill-button'
import { useMember } from '@/hooks/member/use-member'
import { useIsSignedIn } from '@/stores/session.store'

export function JoinScreen({ navigation, route }: StackRouteProps<'Join'>) {
  const { t } = useTranslation('invite')
  const isSignedIn = useIsSignedIn()
  const inviteCode = parseInviteCode(route.params.code)
  const isOwnCode = useMember().data?.referralCode === inviteCode

  return (
    <StackScreen
      title={t('join.title')}
      footer={
        <>
          <PillButton
            label={t(isSignedIn ? 'join.invite' : 'join.accept')}
            onPress={() => navigation.replace(isSignedIn ? 'Invite' : 'SignIn')}
          />
          <BrowseMenuButton variant="secondary" />
        </>
      }
    >
      {isSignedIn ? (
        <IllustratedHero
          scene="friends"
          title={t(isOwnCode ? 'join.ownTitle' : 'join.memberTitle')}
          message={t(isOwnCode ? 'join.ownMessage' : 'join.memberMessage', {
            coins: REFERRAL_BONUS_COINS,
          })}
        />
      ) : (
        <GuestInvitation inviteCode={inviteCode} />
      )}
    </StackScreen>
  )
}
