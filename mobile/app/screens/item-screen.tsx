import { StackScreen } from '@/components/layout/stack-screen'

export function ItemScreen() {
  return <StackScreen title="Item" />
}
