import { type UseFormReturn, useFormState } from 'react-hook-form'

import { Button } from './button'
import { Notice } from './notice'

interface StaleFormNoticeProps<Input extends { version?: number }, Output> {
  form: UseFormReturn<Input, unknown, Output>
  /** The form's values for the record as the server now has it. */
  latestValues: Input
}

/** Offers to rebase a form whose record changed after the form was opened. */
export function StaleFormNotice<Input extends { version?: number }, Output>({
  form,
  latestValues,
}: StaleFormNoticeProps<Input, Output>) {
  const { defaultValues, isSubmitting } = useFormState({
    control: form.control,
  })
  const baseValues = new Map(Object.entries(defaultValues ?? {}))
  if (isSubmitting || baseValues.get('version') === latestValues.version) {
    return null
  }

  // Merges whole fields: `keepDirtyValues` would mix two lists by index.
  function rebaseForm() {
    const editedFields = Object.entries(form.getValues()).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(baseValues.get(name)),
    )
    form.reset(latestValues)
    form.reset(
      { ...latestValues, ...Object.fromEntries(editedFields) },
      { keepDefaultValues: true },
    )
  }

  return (
    <div className="sticky top-0 z-10">
      <Notice
        title="Someone changed this while you were editing"
        action={<Button onClick={rebaseForm}>Load their changes</Button>}
      >
        Load their changes before you save. The fields you edited keep your
        values.
      </Notice>
    </div>
  )
}
