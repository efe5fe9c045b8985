import { StackScreen } from '@/components/layout/stack-screen'

export function GiftScreen() {
  return <StackScreen title="Gift" />
}
