import { SIGN_IN_CODE_LENGTH } from '@second-steep/domain/limits'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { toApiProblem } from '@/api/problem'
import { IllustratedBanner } from '@/components/illustrations/illustrated-banner'
import { StackScreen } from '@/components/layout/stack-screen'
import { AppText } from '@/components/ui/app-text'
import { ControlledField } from '@/components/ui/controlled-field'
import { Icon } from '@/components/ui/icon'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { TextButton } from '@/components/ui/text-button'
import { type SentCode, useCodeRequest } from '@/hooks/auth/use-sign-in'
import type { useSignInForm } from '@/hooks/auth/use-sign-in-form'
import { useCafe } from '@/hooks/catalog/use-catalog'
import { useOpenUrl } from '@/hooks/use-system-actions'

import { PhoneField } from './phone-field'

interface Props {
  form: ReturnType<typeof useSignInForm>
  onCodeSent(sentCode: SentCode): void
}

function InviteCodeField({ form }: Pick<Props, 'form'>) {
  const { t } = useTranslation('auth')
  const [isPrefilled] = useState(form.getValues('inviteCode') !== '')
  const [isRequested, setIsRequested] = useState(false)

  if (!isPrefilled && !isRequested) {
    return (
      <TextButton
        label={t('invite.reveal')}
        onPress={() => setIsRequested(true)}
        className="-my-2 self-start"
      />
    )
  }
  return (
    <ControlledField
      control={form.control}
      name="inviteCode"
      label={t('invite.label')}
      note={t('invite.optional')}
      leading={<Icon name="ticket-outline" size={18} tone="muted" />}
      autoFocus={isRequested}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  )
}

export function PhoneStep({ form, onCodeSent }: Props) {
  const { t } = useTranslation(['auth', 'common'])
  const privacyUrl = useCafe().data?.privacyUrl
  const openUrl = useOpenUrl()
  const codeRequest = useCodeRequest()

  const submitForm = form.handleSubmit(({ phone }) =>
    codeRequest.mutate(phone, {
      onSuccess: (sentCode) => onCodeSent(sentCode),
      onError: (error) =>
        form.setError('phone', { message: toApiProblem(error).message }),
    }),
  )

  return (
    <StackScreen
      title={t('common:signIn')}
      footer={
        <PillButton
          label={t('phone.submit')}
          isBusy={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <IllustratedBanner
        scene="teacup"
        title={t('welcome.title')}
        message={t('welcome.message')}
      />
      <Panel className="gap-3">
        <PhoneField
          control={form.control}
          name="phone"
          label={t('phone.label')}
          autoFocus
          autoComplete="tel"
          onSubmitEditing={() => submitForm()}
        />
        <AppText size="secondary" tone="muted">
          {t('phone.hint', { length: SIGN_IN_CODE_LENGTH })}
        </AppText>
        <InviteCodeField form={form} />
      </Panel>
      {privacyUrl ? (
        <TextButton
          label={t('phone.privacy')}
          size="secondary"
          tone="muted"
          onPress={() => openUrl.mutate(privacyUrl)}
          className="self-center"
        />
      ) : null}
    </StackScreen>
  )
}
