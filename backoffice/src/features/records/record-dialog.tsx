import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import {
  type DefaultValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form'
import type * as z from 'zod'

import { type Collection, useSaveRecord } from '../../api/records'
import type { DialogProps } from '../../components/dialog'
import { FormDialog } from '../../components/form-dialog'
import { StaleFormNotice } from '../../components/stale-form-notice'
import { ArchiveButton } from './archive-button'
import { RECORD_LABELS } from './record-labels'

interface RecordDialogProps<
  Input extends { version?: number },
  Output,
> extends Pick<DialogProps, 'size' | 'onClose'> {
  collection: Collection
  /** Undefined for a new record. */
  record: { id: string; name: string } | undefined
  schema: z.ZodType<Output, Input>
  /** The form's values for the record as the server now has it. */
  latestValues: NoInfer<Input & DefaultValues<Input>>
  /** By default, the request body is the output of `schema`. */
  buildBody?: (output: Output) => Promise<object>
  children: (form: UseFormReturn<Input, unknown, Output>) => ReactNode
}

/** The form that adds, edits or archives a record of `collection`. */
export function RecordDialog<
  Input extends { version?: number },
  Output extends object,
>({
  collection,
  record,
  schema,
  latestValues,
  buildBody,
  size = 'lg',
  onClose,
  children,
}: RecordDialogProps<Input, Output>) {
  const { addTitle, submitLabel } = RECORD_LABELS[collection]
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: latestValues,
  })
  const save = useSaveRecord(collection, record?.id)

  async function saveRecord(output: Output) {
    await save.mutateAsync(buildBody ? await buildBody(output) : output)
  }

  return (
    <FormDialog
      form={form}
      size={size}
      title={record ? `Edit ${record.name}` : addTitle}
      submitLabel={submitLabel}
      // Focus would select the saved name, which any key press then replaces.
      shouldFocusControl={!record}
      secondaryAction={
        record && (
          <ArchiveButton
            collection={collection}
            record={record}
            onArchived={onClose}
          />
        )
      }
      onSubmit={saveRecord}
      onClose={onClose}
    >
      <StaleFormNotice form={form} latestValues={latestValues} />
      {children(form)}
    </FormDialog>
  )
}
