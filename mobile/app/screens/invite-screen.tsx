import { REFERRAL_BONUS_COINS } from '@second-steep/domain/limits'
import { useTranslation } from 'react-i18next'

import { IllustratedBanner } from '@/components/illustrations/illustrated-banner'
import { InviteLinkPanel } from '@/components/invite/invite-link-panel'
import { InviteSteps } from '@/components/invite/invite-steps'
import { ReferralCounts } from '@/components/invite/referral-counts'
import { StackScreen } from '@/components/layout/stack-screen'
import { MemberFallback } from '@/components/ui/member-fallback'
import { PillButton } from '@/components/ui/pill-button'
import { StaleNotice } from '@/components/ui/stale-notice'
import { useReferralSummary } from '@/hooks/member/use-referral-summary'
import { useShareText } from '@/hooks/use-system-actions'

export function InviteScreen() {
  const { t } = useTranslation('invite')
  const shareText = useShareText()
  const summaryQuery = useReferralSummary()
  const summary = summaryQuery.data
  const headline = t('headline', { coins: REFERRAL_BONUS_COINS })

  if (!summary) {
    return (
      <StackScreen title={t('title')}>
        <MemberFallback
          query={summaryQuery}
          scene="friends"
          title={headline}
          message={t('guestMessage')}
        />
      </StackScreen>
    )
  }

  const invitation = t('shareText', {
    coins: REFERRAL_BONUS_COINS,
    link: summary.link,
  })
  return (
    <StackScreen
      title={t('title')}
      footer={
        <PillButton
          icon="share-outline"
          label={t('share')}
          onPress={() => shareText(invitation)}
        />
      }
    >
      <StaleNotice query={summaryQuery} />
      <IllustratedBanner
        scene="friends"
        title={headline}
        message={t('message')}
      />
      <InviteLinkPanel {...summary} />
      <ReferralCounts {...summary} />
      <InviteSteps />
    </StackScreen>
  )
}
