import { useFormState, useWatch } from 'react-hook-form'
import {
  IoArrowDown,
  IoArrowUp,
  IoChevronDown,
  IoTrashOutline,
} from 'react-icons/io5'

import { IconButton } from '../../../components/button'
import { ChoiceList } from '../../../components/choice-list'
import { TextField } from '../../../components/fields'
import { ALLERGEN_NAMES, formatAllergens } from '../menu-labels'
import type { GroupForm } from './group-form'

interface OptionFieldsProps {
  form: GroupForm
  index: number
  optionCount: number
  onMove: (fromIndex: number, toIndex: number) => void
  onRemove: (index: number) => void
}

export function OptionFields({
  form: { control, register },
  index,
  optionCount,
  onMove,
  onRemove,
}: OptionFieldsProps) {
  const errors = useFormState({ control }).errors.options?.[index]
  const allergens = useWatch({ control, name: `options.${index}.allergens` })

  return (
    <fieldset
      aria-label={`Option ${index + 1}`}
      className="min-w-0 rounded-card border border-line px-4 pt-3"
    >
      <div className="flex gap-3">
        <TextField
          label="Option name"
          className="flex-1"
          error={errors?.name?.message}
          {...register(`options.${index}.name`)}
        />
        <TextField
          label="Extra charge"
          prefix="$"
          placeholder="0.00"
          inputMode="decimal"
          className="w-44"
          error={errors?.priceDeltaCents?.message}
          {...register(`options.${index}.priceDeltaCents`)}
        />
        <div className="-mr-2 mt-7 flex">
          <IconButton
            icon={IoArrowUp}
            label="Move up"
            disabled={index === 0}
            onClick={() => onMove(index, index - 1)}
          />
          <IconButton
            icon={IoArrowDown}
            label="Move down"
            disabled={index === optionCount - 1}
            onClick={() => onMove(index, index + 1)}
          />
          <IconButton
            icon={IoTrashOutline}
            label="Remove option"
            disabled={optionCount === 1}
            onClick={() => onRemove(index)}
          />
        </div>
      </div>
      <details className="group open:pb-4">
        <summary className="flex min-h-11 w-fit cursor-pointer items-center gap-1.5 text-sm font-medium text-accent-ink [&::-webkit-details-marker]:hidden">
          {formatAllergens(allergens || [])}
          <IoChevronDown aria-hidden className="group-open:rotate-180" />
        </summary>
        <ChoiceList
          label="Allergens"
          choices={ALLERGEN_NAMES}
          registration={register(`options.${index}.allergens`)}
        />
      </details>
    </fieldset>
  )
}
