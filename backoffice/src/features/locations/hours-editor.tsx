import { useFieldArray, useFormState } from 'react-hook-form'
import { IoAdd } from 'react-icons/io5'

import { Button, IconButton } from '../../components/button'
import { FieldMessage } from '../../components/fields'
import type { LocationForm } from './location-form'
import { RangeFields } from './range-fields'
import { DEFAULT_RANGE, getDayName, WEEK_DAYS } from './weekly-hours'

export function HoursEditor({ form }: { form: LocationForm }) {
  const { control, getValues } = form
  const hours = useFieldArray({ control, name: 'hours' })
  const { errors } = useFormState({ control })
  const hasRanges = (day: number) =>
    hours.fields.some((range) => range.day === day)

  function addRange(day: number) {
    hours.append({
      day,
      ...(hasRanges(day) ? { open: '', close: '' } : DEFAULT_RANGE),
    })
  }

  function copyToEveryDay(sourceDay: number) {
    const ranges = getValues('hours').filter(({ day }) => day === sourceDay)
    hours.replace(
      WEEK_DAYS.flatMap((day) => ranges.map((range) => ({ ...range, day }))),
    )
  }

  return (
    <fieldset className="min-w-0">
      <legend className="text-sm font-semibold">Opening hours</legend>
      <FieldMessage
        hint="Add a second range for a split day. A closing time at or before the opening time runs into the next day."
        error={errors.hours?.root?.message}
      />
      <div className="mt-2 divide-y divide-line rounded-card border border-line">
        {WEEK_DAYS.map((day) => (
          <div
            key={day}
            role="group"
            aria-label={getDayName(day)}
            className="flex items-start py-1.5 pl-4 pr-2"
          >
            <span className="w-24 shrink-0 text-sm font-medium leading-[3rem]">
              {getDayName(day)}
            </span>
            <div className="flex min-w-0 flex-1 flex-col gap-1.5">
              {!hasRanges(day) && (
                <span className="text-sm leading-[3rem] text-muted">
                  Closed
                </span>
              )}
              {hours.fields.map(
                (range, index) =>
                  range.day === day && (
                    <RangeFields
                      key={range.id}
                      form={form}
                      index={index}
                      onRemove={hours.remove}
                    />
                  ),
              )}
            </div>
            <div className="flex h-12 items-center">
              <IconButton
                icon={IoAdd}
                label="Add hours"
                variant="ghost"
                onClick={() => addRange(day)}
              />
              <Button
                variant="plain"
                disabled={!hasRanges(day)}
                onClick={() => copyToEveryDay(day)}
              >
                Copy to all
              </Button>
            </div>
          </div>
        ))}
      </div>
    </fieldset>
  )
}
