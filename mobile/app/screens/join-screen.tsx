import { StackScreen } from '@/components/layout/stack-screen'

export function JoinScreen() {
  return <StackScreen title="Join" />
}
