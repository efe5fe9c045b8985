import { TabScreen } from '@/components/layout/tab-screen'

export function HomeScreen() {
  return <TabScreen title="Home" />
}
