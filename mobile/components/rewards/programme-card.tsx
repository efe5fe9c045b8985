import { useNavigation } from '@react-navigation/native'
import type { User } from '@second-steep/domain/contracts/user'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { PillButton } from '@/components/ui/pill-button'
import { SectionFallback } from '@/components/ui/section-fallback'
import { StaleNotice } from '@/components/ui/stale-notice'
import { useMember } from '@/hooks/member/use-member'
import { useNextReward } from '@/hooks/rewards/use-reward-offers'
import { useIsSignedIn } from '@/stores/session.store'

import { CoinBalance } from './coin-balance'
import { TierLadder } from './tier-ladder'

function GuestCard() {
  const { t } = useTranslation(['rewards', 'common'])
  const navigation = useNavigation()
  return (
    <View className="gap-3 rounded-feature bg-matcha p-4">
      <View className="flex-row items-center gap-2.5">
        <CoinGlyph size={36} />
        <AppText
          role="heading"
          size="heading"
          weight="bold"
          tone="on-matcha"
          className="flex-1"
        >
          {t('guest.title')}
        </AppText>
      </View>
      <AppText tone="on-matcha-muted">{t('guest.message')}</AppText>
      <PillButton
        label={t('common:signIn')}
        onPress={() => navigation.navigate('SignIn')}
        className="mb-1"
      />
      <TierLadder />
    </View>
  )
}

function MemberCard({ member }: { member: User }) {
  const nextReward = useNextReward(member.coinBalance)
  return (
    <View className="gap-3 rounded-feature bg-matcha p-4">
      <View className="gap-1">
        <CoinBalance member={member} />
        {nextReward && (
          <AppText weight="semibold" tone="on-matcha-accent">
            {nextReward.label}
          </AppText>
        )}
      </View>
      <TierLadder lifetimeCoins={member.lifetimeCoins} />
    </View>
  )
}

/** A member's balance and tier, or the programme and Sign in for a guest. */
export function ProgrammeCard() {
  const isSignedIn = useIsSignedIn()
  const memberQuery = useMember()
  if (!isSignedIn) return <GuestCard />
  if (!memberQuery.data) return <SectionFallback query={memberQuery} />
  return (
    <>
      <StaleNotice query={memberQuery} />
      <MemberCard member={memberQuery.data} />
    </>
  )
}
