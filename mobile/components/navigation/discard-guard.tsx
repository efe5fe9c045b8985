import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/ui/confirm-sheet'

interface Props {
  title: string
  hasUnsavedInput: boolean
}

/** Asks for confirmation before a screen with unsaved input is closed. */
export function DiscardGuard({ title, hasUnsavedInput }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  )
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action))

  function discardInput() {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={discardInput}
      title={title}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
    />
  )
}
