import { StackScreen } from '@/components/layout/stack-screen'

export function ProfileScreen() {
  return <StackScreen title="Profile" />
}
