import type { StaffCategory } from '@second-steep/domain/contracts/staff/catalog'
import { categoryInputSchema } from '@second-steep/domain/contracts/staff/menu-input'

import { TextField } from '../../../components/fields'
import { RecordDialog } from '../../records/record-dialog'

interface CategoryDialogProps {
  category: StaffCategory | undefined
  onClose: () => void
}

export function CategoryDialog({ category, onClose }: CategoryDialogProps) {
  return (
    <RecordDialog
      collection="categories"
      record={category}
      schema={categoryInputSchema}
      latestValues={{ name: category?.name ?? '', version: category?.version }}
      size="md"
      onClose={onClose}
    >
      {({ formState, register }) => (
        <TextField
          label="Name"
          autoFocus
          error={formState.errors.name?.message}
          {...register('name')}
        />
      )}
    </RecordDialog>
  )
}
