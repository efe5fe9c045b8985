import { MAX_LINE_QUANTITY } from '@second-steep/domain/limits'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from './app-text'
import { RoundButton } from './round-button'

interface Props {
  /** The item's name, for the buttons' labels. */
  name: string
  qty: number
  onChange(qty: number): void
  /** When given, it replaces the minus button at quantity 1. */
  onRemove?(): void
}

export function QuantityStepper({ name, qty, onChange, onRemove }: Props) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center rounded-full bg-fill">
      {qty === 1 && onRemove ? (
        <RoundButton
          icon="trash-outline"
          background="none"
          label={t('stepper.remove', { name })}
          onPress={onRemove}
        />
      ) : (
        <RoundButton
          icon="remove"
          background="none"
          label={t('stepper.decrease', { name })}
          isDisabled={qty <= 1}
          onPress={() => onChange(qty - 1)}
        />
      )}
      <AppText
        accessibilityLiveRegion="polite"
        size="row"
        weight="semibold"
        className="min-w-4 text-center"
      >
        {qty}
      </AppText>
      <RoundButton
        icon="add"
        background="none"
        label={t('stepper.increase', { name })}
        isDisabled={qty >= MAX_LINE_QUANTITY}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  )
}
