import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '../api/client'
import { Button } from './button'
import { Dialog } from './dialog'
import { Notice } from './notice'

interface ConfirmDialogProps {
  title: string
  description: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** The dialog closes when this resolves and shows the error if it rejects. */
  onConfirm: () => unknown
  onClose: () => void
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => dialogProps.onClose(),
  })

  return (
    <Dialog
      {...dialogProps}
      size="sm"
      footer={
        <>
          <Button variant="secondary" onClick={dialogProps.onClose}>
            {cancelLabel}
          </Button>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={confirmation.isPending}
            onClick={() => confirmation.mutate()}
          >
            {confirmLabel}
          </Button>
        </>
      }
    >
      {confirmation.error && (
        <Notice tone="danger">{getErrorMessage(confirmation.error)}</Notice>
      )}
    </Dialog>
  )
}
