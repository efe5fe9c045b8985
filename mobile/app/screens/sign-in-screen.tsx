import { StackScreen } from '@/components/layout/stack-screen'

export function SignInScreen() {
  return <StackScreen title="SignIn" />
}
