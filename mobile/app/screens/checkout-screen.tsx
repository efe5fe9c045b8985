import { StackScreen } from '@/components/layout/stack-screen'

export function CheckoutScreen() {
  return <StackScreen title="Checkout" />
}
