import { zodResolver } from '@hookform/resolvers/zod'
import type { StaffCategory } from '@second-steep/domain/contracts/staff/catalog'
import { categoryInputSchema } from '@second-steep/domain/contracts/staff/menu-input'
import { useForm } from 'react-hook-form'

import { useSaveCategory } from '../../../api/menu'
import { TextField } from '../../../components/fields'
import { FormDialog } from '../../../components/form-dialog'
import { StaleFormNotice } from '../../../components/stale-form-notice'
import { ArchiveButton } from '../archive-button'

interface CategoryDialogProps {
  category: StaffCategory | undefined
  onClose: () => void
}

export function CategoryDialog({ category, onClose }: CategoryDialogProps) {
  const latestValues = {
    name: category?.name ?? '',
    version: category?.version,
  }
  const form = useForm({
    resolver: zodResolver(categoryInputSchema),
    defaultValues: latestValues,
  })
  const save = useSaveCategory(category?.id)

  return (
    <FormDialog
      form={form}
      title={category ? `Edit ${category.name}` : 'Add a category'}
      submitLabel="Save category"
      secondaryAction={
        category && (
          <ArchiveButton
            collection="categories"
            record={category}
            onArchived={onClose}
          />
        )
      }
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <StaleFormNotice form={form} latestValues={latestValues} />
      <TextField
        label="Name"
        error={form.formState.errors.name?.message}
        {...form.register('name')}
      />
    </FormDialog>
  )
}
