import { StackScreen } from '@/components/layout/stack-screen'

export function CardScreen() {
  return <StackScreen title="Card" />
}
