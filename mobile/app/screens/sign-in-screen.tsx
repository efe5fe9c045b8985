import { usePreventRemove } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'

import type { StackRouteProps } from '@/app/routes'
import { CodeStep } from '@/components/auth/code-step'
import { InviteResultStep } from '@/components/auth/invite-result-step'
import { PhoneStep } from '@/components/auth/phone-step'
import { type SentCode, useCodeVerification } from '@/hooks/auth/use-sign-in'
import { useSignInForm } from '@/hooks/auth/use-sign-in-form'
import { useIsSignedIn } from '@/stores/session.store'

export function SignInScreen({ navigation, route }: StackRouteProps<'SignIn'>) {
  const form = useSignInForm()
  const inviteCode = useWatch({ control: form.control, name: 'inviteCode' })
  const verification = useCodeVerification()
  const isSignedIn = useIsSignedIn()
  const [sentCode, setSentCode] = useState<SentCode | null>(null)
  const next = route.params?.next
  const referral = verification.data?.referral
  const isFinished = isSignedIn && !verification.isPending && !referral

  const leaveScreen = useCallback(() => {
    if (next === 'Checkout') navigation.replace(next)
    else navigation.goBack()
  }, [navigation, next])

  useEffect(() => {
    if (isFinished) leaveScreen()
  }, [isFinished, leaveScreen])

  const showPhoneStep = () => setSentCode(null)
  usePreventRemove(sentCode !== null && !isSignedIn, showPhoneStep)

  if (referral) {
    return (
      <InviteResultStep
        isApplied={referral === 'applied'}
        onContinue={leaveScreen}
      />
    )
  }
  if (!sentCode) return <PhoneStep form={form} onCodeSent={setSentCode} />
  return (
    <CodeStep
      sentCode={sentCode}
      inviteCode={inviteCode.trim()}
      verification={verification}
      onEditDetails={showPhoneStep}
    />
  )
}
