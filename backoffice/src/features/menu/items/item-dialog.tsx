import type {
  StaffItem,
  StaffMenu,
} from '@second-steep/domain/contracts/staff/catalog'
import { omitArchived } from '@second-steep/domain/location-menu'

import { TextAreaField, TextField } from '../../../components/fields'
import { useShell } from '../../../shell/shell-context'
import { RecordDialog } from '../../records/record-dialog'
import { CategoryField } from './category-field'
import { ItemChoices } from './item-choices'
import {
  buildItemBody,
  getItemFormValues,
  type ItemForm,
  itemFormSchema,
} from './item-form'
import { PhotoField } from './photo-field'

interface ItemDialogProps {
  menu: StaffMenu
  item: StaffItem | undefined
  onClose: () => void
}

export function ItemDialog({ menu, item, onClose }: ItemDialogProps) {
  const { locations } = useShell()
  return (
    <RecordDialog
      collection="items"
      record={item}
      schema={itemFormSchema}
      latestValues={getItemFormValues(item, locations)}
      buildBody={buildItemBody}
      onClose={onClose}
    >
      {(form) => <ItemFields form={form} menu={menu} item={item} />}
    </RecordDialog>
  )
}

function ItemFields({
  form,
  menu,
  item,
}: Omit<ItemDialogProps, 'onClose'> & { form: ItemForm }) {
  const { errors } = form.formState
  return (
    <>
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
    </>
  )
}
