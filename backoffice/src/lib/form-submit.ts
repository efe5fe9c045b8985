import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { getErrorMessage } from '../api/client'

/** Stores a rejection of `onSubmit` as the form's `root` error. */
export function createSubmitHandler<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  return form.handleSubmit(async (values) => {
    try {
      await onSubmit(values)
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) })
    }
  })
}
