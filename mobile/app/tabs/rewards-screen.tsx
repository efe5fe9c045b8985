import { TabScreen } from '@/components/layout/tab-screen'

export function RewardsScreen() {
  return <TabScreen title="Rewards" />
}
