import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import { toApiProblem } from '@/api/problem'

import { AppText } from './app-text'
import { ModalSheet } from './modal-sheet'
import { Notice } from './notice'
import { PillButton } from './pill-button'

interface Props extends PropsWithChildren {
  isOpen: boolean
  onClose(): void
  onConfirm(): void
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isBusy?: boolean
  /** The error of the confirmed call, shown in the sheet. */
  error?: unknown
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  children,
  ...sheetProps
}: Props) {
  const { t } = useTranslation()
  return (
    <ModalSheet {...sheetProps}>
      <AppText size="row" tone="muted">
        {message}
      </AppText>
      {children}
      {error ? (
        <Notice variant="danger" title={toApiProblem(error).message} />
      ) : null}
      <PillButton
        isIrreversible
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
        className="mt-1"
      />
      <PillButton
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </ModalSheet>
  )
}
