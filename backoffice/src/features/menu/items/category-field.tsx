import type { StaffCategory } from '@second-steep/domain/contracts/staff/catalog'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { IoListOutline } from 'react-icons/io5'

import { IconButton } from '../../../components/button'
import { SelectField, TextField } from '../../../components/fields'
import type { ItemForm } from './item-form'

// Category names are trimmed, so none can equal this value.
const NEW_CATEGORY_VALUE = ' new'

export function CategoryField({
  form,
  categories,
}: {
  form: ItemForm
  categories: StaffCategory[]
}) {
  const hasCategories = categories.length > 0
  const [isNew, setIsNew] = useState(!hasCategories)
  const { field, fieldState } = useController({
    control: form.control,
    name: 'category',
  })
  const error = fieldState.error?.message

  function switchControl() {
    setIsNew(!isNew)
    field.onChange('')
  }

  if (isNew) {
    return (
      <div className="flex gap-1">
        <TextField
          label="New category"
          className="flex-1"
          autoFocus={hasCategories}
          error={error}
          {...field}
        />
        {hasCategories && (
          <IconButton
            icon={IoListOutline}
            label="Choose from the list"
            className="mt-7"
            onClick={switchControl}
          />
        )}
      </div>
    )
  }
  return (
    <SelectField
      label="Category"
      error={error}
      {...field}
      onChange={({ target }) =>
        target.value === NEW_CATEGORY_VALUE
          ? switchControl()
          : field.onChange(target.value)
      }
    >
      <option value="">Choose…</option>
      {categories.map(({ id, name }) => (
        <option key={id} value={name}>
          {name}
        </option>
      ))}
      <option value={NEW_CATEGORY_VALUE}>New category…</option>
    </SelectField>
  )
}
