import {
  INVITE_CODE_LENGTH,
  parseInviteCode,
} from '@second-steep/domain/invite-code'
import { SIGN_IN_CODE_LENGTH } from '@second-steep/domain/limits'
import { parseCodeInput } from '@second-steep/domain/sign-in-input'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type ApiProblem, toApiProblem } from '@/api/problem'
import { IllustratedBanner } from '@/components/illustrations/illustrated-banner'
import { StackScreen } from '@/components/layout/stack-screen'
import { FieldError } from '@/components/ui/field-error'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { TextButton } from '@/components/ui/text-button'
import type { SentCode, useCodeVerification } from '@/hooks/auth/use-sign-in'
import { usePhoneFormatter } from '@/hooks/use-phone-formatter'

import { CodeCells } from './code-cells'
import { ResendButton } from './resend-button'

interface Props {
  sentCode: SentCode
  /** As typed; empty when there is none. */
  inviteCode: string
  verification: ReturnType<typeof useCodeVerification>
  onEditDetails(): void
}

export function CodeStep({
  sentCode,
  inviteCode,
  verification,
  onEditDetails,
}: Props) {
  const { t } = useTranslation(['auth', 'common'])
  const formatPhone = usePhoneFormatter()
  const [code, setCode] = useState('')
  const [problem, setProblem] = useState<ApiProblem | null>(null)
  const isComplete = code.length === SIGN_IN_CODE_LENGTH

  function showError(error: unknown) {
    const nextProblem = toApiProblem(error)
    setProblem(nextProblem)
    // After a network failure the same code can be submitted again.
    if (nextProblem.kind === 'refused') setCode('')
  }

  function enterCode(nextCode: string) {
    setCode(nextCode)
    setProblem(null)
    if (nextCode.length < SIGN_IN_CODE_LENGTH) return
    verification.mutate(
      {
        phone: sentCode.phone,
        code: nextCode,
        referralCode: inviteCode || undefined,
      },
      { onError: showError },
    )
  }

  function handleChangeText(text: string) {
    const nextCode = parseCodeInput(code, text)
    if (nextCode !== code && !verification.isPending) enterCode(nextCode)
  }

  return (
    <StackScreen
      title={t('common:signIn')}
      footer={
        <PillButton
          label={
            isComplete
              ? t('continue')
              : t('code.incomplete', { length: SIGN_IN_CODE_LENGTH })
          }
          isDisabled={!isComplete}
          isBusy={verification.isPending || verification.isSuccess}
          onPress={() => enterCode(code)}
        />
      }
    >
      <IllustratedBanner
        scene="message"
        title={t('code.title')}
        message={t('code.sentTo', { phone: formatPhone(sentCode.phone) })}
      />
      <Panel className="gap-3">
        <CodeCells
          code={code}
          isInvalid={problem?.kind === 'refused'}
          onChangeText={handleChangeText}
        />
        <FieldError message={problem?.message} />
        <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
          <TextButton
            label={t('code.changeNumber')}
            isDisabled={verification.isPending}
            onPress={onEditDetails}
          />
          <ResendButton
            sentCode={sentCode}
            onResent={() => enterCode('')}
            onError={showError}
          />
        </View>
      </Panel>
      {inviteCode !== '' && !parseInviteCode(inviteCode) && (
        <Notice
          title={t('invite.malformedTitle')}
          message={t('invite.malformedMessage', { length: INVITE_CODE_LENGTH })}
          action={
            <TextButton label={t('common:change')} onPress={onEditDetails} />
          }
        />
      )}
    </StackScreen>
  )
}
