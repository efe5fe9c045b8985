import { useNavigation } from '@react-navigation/native'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'

import { PillButton } from './pill-button'
import { StateMessage } from './state-message'

/** The guest state of a members-only screen. Sign in returns to that screen. */
export function SignInPrompt(props: ComponentProps<typeof StateMessage>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <StateMessage {...props}>
      <PillButton
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </StateMessage>
  )
}
