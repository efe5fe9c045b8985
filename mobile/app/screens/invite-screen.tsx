import { StackScreen } from '@/components/layout/stack-screen'

export function InviteScreen() {
  return <StackScreen title="Invite" />
}
