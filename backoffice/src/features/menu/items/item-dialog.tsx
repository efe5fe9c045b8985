import { zodResolver } from '@hookform/resolvers/zod'
import type {
  StaffItem,
  StaffMenu,
} from '@second-steep/domain/contracts/staff/catalog'
import { omitArchived } from '@second-steep/domain/location-menu'
import { useForm } from 'react-hook-form'

import { useSaveItem } from '../../../api/menu'
import { TextAreaField, TextField } from '../../../components/fields'
import { FormDialog } from '../../../components/form-dialog'
import { StaleFormNotice } from '../../../components/stale-form-notice'
import { useShell } from '../../../shell/shell-context'
import { ArchiveButton } from '../archive-button'
import { CategoryField } from './category-field'
import { ItemChoices } from './item-choices'
import { getItemFormValues, itemFormSchema } from './item-form'
import { PhotoField } from './photo-field'

interface ItemDialogProps {
  menu: StaffMenu
  item: StaffItem | undefined
  onClose: () => void
}

export function ItemDialog({ menu, item, onClose }: ItemDialogProps) {
  const latestValues = getItemFormValues(item, useShell().locations)
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: latestValues,
  })
  const { errors } = form.formState
  const save = useSaveItem(item?.id)

  return (
    <FormDialog
      form={form}
      size="lg"
      title={item ? `Edit ${item.name}` : 'Add an item'}
      submitLabel="Save item"
      secondaryAction={
        item && (
          <ArchiveButton
            collection="items"
            record={item}
            onArchived={onClose}
          />
        )
      }
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <StaleFormNotice form={form} latestValues={latestValues} />
      <div className="grid gap-x-6 gap-y-4 sm:grid-cols-[1fr_14rem]">
        <div className="grid grid-cols-2 content-start gap-4">
          <TextField
            label="Name"
            className="col-span-2"
            error={errors.name?.message}
            {...form.register('name')}
          />
          <TextField
            label="Price"
            prefix="$"
            inputMode="decimal"
            error={errors.priceCents?.message}
            {...form.register('priceCents')}
          />
          <CategoryField
            form={form}
            categories={omitArchived(menu.categories)}
          />
          <TextAreaField
            label="Description"
            hint="One short line reads best. Search looks here too."
            rows={2}
            className="col-span-2"
            error={errors.description?.message}
            {...form.register('description')}
          />
        </div>
        <PhotoField form={form} savedUrl={item?.thumbnailUrl} />
      </div>
      <ItemChoices form={form} groups={menu.modifierGroups} item={item} />
    </FormDialog>
  )
}
