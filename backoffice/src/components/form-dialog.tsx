import { type ReactNode, type SubmitEvent, useId, useState } from 'react'
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form'
import { useBeforeUnload, useBlocker } from 'react-router'

import { createSubmitHandler } from '../lib/form-submit'
import { Button } from './button'
import { ConfirmDialog } from './confirm-dialog'
import { Dialog, type DialogProps } from './dialog'
import { Notice } from './notice'

interface FormDialogProps<Input extends FieldValues, Output> extends Omit<
  DialogProps,
  'footer'
> {
  form: UseFormReturn<Input, unknown, Output>
  submitLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** Placed at the start of the footer, apart from the submit button. */
  secondaryAction?: ReactNode
  /** The dialog closes when this resolves and shows the error if it rejects. */
  onSubmit: (values: Output) => Promise<unknown>
}

export function FormDialog<Input extends FieldValues, Output>({
  form,
  submitLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  secondaryAction,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Input, Output>) {
  const formId = useId()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const { errors, isDirty, isSubmitting } = useFormState({
    control: form.control,
  })
  useBeforeUnload((event) => isDirty && event.preventDefault())
  // With unsaved edits, the browser's Back button acts as Cancel.
  useBlocker(() => {
    setIsConfirmingDiscard(isDirty)
    return isDirty
  })

  const requestClose = () =>
    isDirty ? setIsConfirmingDiscard(true) : onClose()
  const submitAndClose = createSubmitHandler(form, async (values) => {
    await onSubmit(values)
    onClose()
  })

  function handleSubmit(event: SubmitEvent) {
    // React bubbles events through portals, into the form of a parent dialog.
    event.stopPropagation()
    return submitAndClose(event)
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={requestClose}
      footer={
        <>
          {errors.root && (
            <div className="w-full">
              <Notice tone="danger">{errors.root.message}</Notice>
            </div>
          )}
          {secondaryAction && <div className="mr-auto">{secondaryAction}</div>}
          <Button variant="secondary" onClick={requestClose}>
            {cancelLabel}
          </Button>
          <Button
            type="submit"
            form={formId}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isSubmitting}
          >
            {submitLabel}
          </Button>
        </>
      }
    >
      <form
        id={formId}
        noValidate
        onSubmit={handleSubmit}
        className="flex flex-col gap-4"
      >
        {children}
      </form>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          description="What you entered hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Dialog>
  )
}
