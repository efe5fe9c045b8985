import { StackScreen } from '@/components/layout/stack-screen'

export function ReceiptScreen() {
  return <StackScreen title="Receipt" />
}
