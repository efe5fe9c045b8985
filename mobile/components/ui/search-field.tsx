import { cx } from 'class-variance-authority'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BaseInput } from './base-input'
import { Icon } from './icon'
import { Tappable } from './tappable'
import type { BaseInputProps } from './text-input-context'

const BACKGROUNDS = { card: 'bg-card', fill: 'bg-fill' }

interface Props extends BaseInputProps {
  label: string
  value: string
  onChangeText(text: string): void
  background?: keyof typeof BACKGROUNDS
}

export function SearchField({
  label,
  background = 'card',
  ...inputProps
}: Props) {
  const { t } = useTranslation()
  return (
    <View
      className={cx(
        'min-h-12 flex-row items-center gap-2 rounded-field pl-3.5',
        BACKGROUNDS[background],
      )}
    >
      <Icon name="search" size={18} tone="muted" />
      <BaseInput
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Tappable
          role="button"
          aria-label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="close-circle" size={18} tone="muted" />
        </Tappable>
      )}
    </View>
  )
}
