import { useTranslation } from 'react-i18next'

import { RecentActivity } from '@/components/activity/recent-activity'
import { TabScreen } from '@/components/layout/tab-screen'
import { TabSections } from '@/components/layout/tab-sections'
import { CoinsGuide } from '@/components/rewards/coins-guide'
import { ProgrammeCard } from '@/components/rewards/programme-card'
import { RewardCards } from '@/components/rewards/reward-cards'
import { SharingActions } from '@/components/rewards/sharing-actions'
import { useIsSignedIn } from '@/stores/session.store'

export function RewardsScreen() {
  const { t } = useTranslation()
  const isSignedIn = useIsSignedIn()
  return (
    <TabScreen title={t('tabs.Rewards')}>
      <TabSections>
        <ProgrammeCard />
        <RewardCards />
        {isSignedIn && <SharingActions />}
        {isSignedIn && <RecentActivity />}
        <CoinsGuide />
      </TabSections>
    </TabScreen>
  )
}
