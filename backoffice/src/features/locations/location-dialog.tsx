import type { StaffLocation } from '@second-steep/domain/contracts/staff/catalog'
import { calculateTaxCents, formatCents } from '@second-steep/domain/money'
import { parseTaxPercentage } from '@second-steep/domain/tax-rate'
import { useWatch } from 'react-hook-form'

import { ChoiceList } from '../../components/choice-list'
import { SelectField, TextField } from '../../components/fields'
import { MODE_NAMES } from '../../lib/labels'
import { useShell } from '../../shell/shell-context'
import { RecordDialog } from '../records/record-dialog'
import { HoursEditor } from './hours-editor'
import {
  createLocationFormSchema,
  getLocationFormValues,
  type LocationForm,
} from './location-form'

const TIME_ZONES = Intl.supportedValuesOf('timeZone')
const EXAMPLE_SUBTOTAL_CENTS = 1000

/** Exposes a rate typed as a fraction, such as 0.0825 for 8.25 %. */
function describeTaxExample(percentageText: string): string | undefined {
  const taxRate = parseTaxPercentage(percentageText)
  if (taxRate === null) return undefined
  const taxCents = calculateTaxCents(EXAMPLE_SUBTOTAL_CENTS, taxRate)
  return `Adds ${formatCents(taxCents)} to a ${formatCents(EXAMPLE_SUBTOTAL_CENTS)} order.`
}

interface LocationDialogProps {
  location: StaffLocation | undefined
  onClose: () => void
}

export function LocationDialog({ location, onClose }: LocationDialogProps) {
  const { cafe } = useShell()
  return (
    <RecordDialog
      collection="locations"
      record={location}
      schema={createLocationFormSchema(cafe)}
      latestValues={getLocationFormValues(location, cafe)}
      onClose={onClose}
    >
      {(form) => <LocationFields form={form} location={location} />}
    </RecordDialog>
  )
}

function LocationFields({
  form,
  location,
}: Omit<LocationDialogProps, 'onClose'> & { form: LocationForm }) {
  const { cafe, locations } = useShell()
  const {
    control,
    register,
    formState: { errors },
  } = form
  const taxExample = describeTaxExample(useWatch({ control, name: 'taxRate' }))
  // The browser's list omits aliases, which a saved location may use.
  const timeZones = [...new Set([...TIME_ZONES, (location ?? cafe).timeZone])]

  return (
    <>
      <div className="grid gap-4 sm:grid-cols-3">
        <TextField
          label="Name"
          error={errors.name?.message}
          {...register('name')}
        />
        <TextField
          label="Address"
          className="sm:col-span-2"
          error={errors.address?.message}
          {...register('address')}
        />
        <TextField
          label="Phone"
          type="tel"
          error={errors.phone?.message}
          {...register('phone')}
        />
        <SelectField
          label="Time zone"
          error={errors.timeZone?.message}
          {...register('timeZone')}
        >
          {timeZones.map((timeZone) => (
            <option key={timeZone} value={timeZone}>
              {timeZone.replaceAll('_', ' ')}
            </option>
          ))}
        </SelectField>
        <TextField
          label="Tax rate"
          suffix="%"
          inputMode="decimal"
          hint={taxExample}
          error={errors.taxRate?.message}
          {...register('taxRate')}
        />
        <div className="sm:col-span-2">
          <ChoiceList
            label="Ways to order"
            choices={MODE_NAMES}
            error={errors.modes?.message}
            registration={register('modes')}
          />
        </div>
        {!location && locations.length > 0 && (
          <SelectField label="Menu" {...register('copyMenuFromId')}>
            <option value="">Start with no items</option>
            {locations.map(({ id, name }) => (
              <option key={id} value={id}>
                Same items as {name}
              </option>
            ))}
          </SelectField>
        )}
      </div>
      <HoursEditor form={form} />
    </>
  )
}
