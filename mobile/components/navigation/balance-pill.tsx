import { useNavigation } from '@react-navigation/native'
import { formatInteger } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { Tappable } from '@/components/ui/tappable'
import { useMember } from '@/hooks/member/use-member'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useOpenTab } from '@/hooks/use-open-tab'
import { useIsSignedIn } from '@/stores/session.store'

/** A member's balance, which opens Rewards; for a guest, the sign-in prompt. */
export function BalancePill() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const isSignedIn = useIsSignedIn()
  const isCompact = useIsCompact()
  const member = useMember().data

  const guestLabel = t(isCompact ? 'signIn' : 'header.signInToEarn')
  const memberLabel = member
    ? t('coins', { count: member.coinBalance })
    : t('tabs.Rewards')
  const label = isSignedIn ? memberLabel : guestLabel

  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() =>
        isSignedIn ? openTab('Rewards') : navigation.navigate('SignIn')
      }
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-card px-3"
    >
      <CoinGlyph size={20} />
      <AppText size="secondary" weight="bold">
        {member && isCompact ? formatInteger(member.coinBalance) : label}
      </AppText>
    </Tappable>
  )
}
