import { formatPhoneInput } from '@second-steep/domain/sign-in-input'
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form'

import { Icon } from '@/components/ui/icon'
import { TextField, type TextFieldProps } from '@/components/ui/text-field'
import { useCafe } from '@/hooks/catalog/use-catalog'

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A form field that formats a phone number as it is typed. */
export function PhoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) {
  const country = useCafe().data?.country
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) =>
        onChange(country ? formatPhoneInput(value, text, country) : text)
      }
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode="tel"
      leading={<Icon name="call-outline" size={18} tone="muted" />}
      {...fieldProps}
    />
  )
}
