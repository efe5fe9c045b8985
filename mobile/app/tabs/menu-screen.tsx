import { TabScreen } from '@/components/layout/tab-screen'

export function MenuScreen() {
  return <TabScreen title="Menu" />
}
