import { StackScreen } from '@/components/layout/stack-screen'

export function ActivityScreen() {
  return <StackScreen title="Activity" />
}
