import { StackScreen } from '@/components/layout/stack-screen'

export function TrackingScreen() {
  return <StackScreen title="Tracking" />
}
