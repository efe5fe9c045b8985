import { TabScreen } from '@/components/layout/tab-screen'

export function HistoryScreen() {
  return <TabScreen title="History" />
}
