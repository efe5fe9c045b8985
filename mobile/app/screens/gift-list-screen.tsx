import { StackScreen } from '@/components/layout/stack-screen'

export function GiftListScreen() {
  return <StackScreen title="GiftList" />
}
