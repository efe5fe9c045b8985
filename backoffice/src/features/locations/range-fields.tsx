import type { HoursRange } from '@second-steep/domain/contracts/location'
import { closesOnNextDay, isAllDay } from '@second-steep/domain/hours-ranges'
import { useFormState, useWatch } from 'react-hook-form'
import { IoTrashOutline } from 'react-icons/io5'

import { Badge } from '../../components/badge'
import { IconButton } from '../../components/button'
import { TextField } from '../../components/fields'
import type { LocationForm } from './location-form'

function describeOvernightRange(range: HoursRange | undefined): string | null {
  if (!range?.close || !closesOnNextDay(range)) return null
  return isAllDay(range) ? 'All day' : 'Next day'
}

interface RangeFieldsProps {
  form: LocationForm
  index: number
  onRemove: (index: number) => void
}

export function RangeFields({
  form: { control, register },
  index,
  onRemove,
}: RangeFieldsProps) {
  const errors = useFormState({ control }).errors.hours?.[index]
  const overnightLabel = describeOvernightRange(
    useWatch({ control, name: `hours.${index}` }),
  )
  return (
    <div className="flex flex-wrap items-start gap-x-2">
      <TextField
        label="Opens"
        isLabelHidden
        type="time"
        className="w-36"
        error={errors?.open?.message}
        {...register(`hours.${index}.open`)}
      />
      <span className="text-sm leading-[3rem] text-muted">to</span>
      <TextField
        label="Closes"
        isLabelHidden
        type="time"
        className="w-36"
        error={errors?.close?.message}
        {...register(`hours.${index}.close`)}
      />
      <div className="flex h-12 items-center">
        <IconButton
          icon={IoTrashOutline}
          label="Remove hours"
          onClick={() => onRemove(index)}
        />
      </div>
      {overnightLabel && (
        <div className="flex py-1 lg:py-3">
          <Badge tone="accent">{overnightLabel}</Badge>
        </div>
      )}
    </div>
  )
}
