import type { StaffModifierGroup } from '@second-steep/domain/contracts/staff/catalog'
import { useFieldArray, useWatch } from 'react-hook-form'
import { IoAdd } from 'react-icons/io5'

import { Button } from '../../../components/button'
import {
  FieldMessage,
  SelectField,
  TextField,
} from '../../../components/fields'
import { RecordDialog } from '../../records/record-dialog'
import {
  BLANK_OPTION,
  getGroupFormValues,
  type GroupForm,
  groupFormSchema,
  REQUIRED_RULE,
} from './group-form'
import { OptionFields } from './option-fields'

interface GroupDialogProps {
  group: StaffModifierGroup | undefined
  onClose: () => void
}

export function GroupDialog({ group, onClose }: GroupDialogProps) {
  return (
    <RecordDialog
      collection="modifier-groups"
      record={group}
      schema={groupFormSchema}
      latestValues={getGroupFormValues(group)}
      onClose={onClose}
    >
      {(form) => <GroupFields form={form} />}
    </RecordDialog>
  )
}

function GroupFields({ form }: { form: GroupForm }) {
  const {
    control,
    register,
    formState: { errors },
  } = form
  const options = useFieldArray({ control, name: 'options', keyName: 'key' })
  const rule = useWatch({ control, name: 'rule' })
  const largestLimit = Math.max(options.fields.length, Number(rule) || 1)
  const limits = Array.from({ length: largestLimit }, (_, index) => index + 1)

  return (
    <>
      <div className="grid grid-cols-2 gap-4">
        <TextField
          label="Group name"
          error={errors.name?.message}
          {...register('name')}
        />
        <SelectField
          label="Customers choose"
          hint={
            rule === REQUIRED_RULE
              ? 'The first option is the default.'
              : 'They can also choose none.'
          }
          {...register('rule')}
        >
          <option value={REQUIRED_RULE}>Exactly 1 (required)</option>
          {limits.map((limit) => (
            <option key={limit} value={limit}>
              Up to {limit} (optional)
            </option>
          ))}
        </SelectField>
      </div>
      {options.fields.map(({ key }, index) => (
        <OptionFields
          key={key}
          form={form}
          index={index}
          optionCount={options.fields.length}
          onMove={options.move}
          onRemove={options.remove}
        />
      ))}
      <div>
        <Button
          variant="secondary"
          icon={IoAdd}
          onClick={() => options.append(BLANK_OPTION)}
        >
          Add option
        </Button>
        <FieldMessage error={errors.options?.root?.message} />
      </div>
    </>
  )
}
