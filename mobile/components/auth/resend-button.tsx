import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { TextButton } from '@/components/ui/text-button'
import { type SentCode, useCodeRequest } from '@/hooks/auth/use-sign-in'
import { useClockValue } from '@/hooks/use-clock-value'
import { showConfirmationToast } from '@/lib/feedback'

interface Props {
  sentCode: SentCode
  onResent(): void
  onError(error: unknown): void
}

export function ResendButton({ sentCode, onResent, onError }: Props) {
  const { t } = useTranslation('auth')
  const codeRequest = useCodeRequest()
  const [resendAtMs, setResendAtMs] = useState(sentCode.resendAtMs)
  const seconds = useClockValue((nowMs) =>
    Math.max(0, Math.ceil((resendAtMs - nowMs) / 1000)),
  )

  function resendCode() {
    codeRequest.mutate(sentCode.phone, {
      onSuccess(resentCode) {
        setResendAtMs(resentCode.resendAtMs)
        showConfirmationToast(t('code.resent'))
        onResent()
      },
      onError,
    })
  }

  return (
    <TextButton
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      isDisabled={seconds > 0 || codeRequest.isPending}
      onPress={resendCode}
    />
  )
}
