import { StackScreen } from '@/components/layout/stack-screen'

export function BagScreen() {
  return <StackScreen title="Bag" />
}
