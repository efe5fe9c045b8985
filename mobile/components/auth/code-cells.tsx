import { SIGN_IN_CODE_LENGTH } from '@second-steep/domain/limits'
import { cx } from 'class-variance-authority'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CodeField } from 'react-native-confirmation-code-field'

import { AppText } from '@/components/ui/app-text'

const ROOT_STYLE = { gap: 6 }

// The cells draw the digits; the input above them only receives the text.
const INPUT_STYLE = { color: 'transparent' }

interface CellProps {
  digit: string
  isFocused: boolean
  isInvalid: boolean
}

function CodeCell({ digit, isFocused, isInvalid }: CellProps) {
  const blurredBorder = isInvalid ? 'border-danger' : 'border-outline'
  return (
    <View
      aria-hidden
      className={cx(
        'h-14 flex-1 items-center justify-center rounded-field',
        isFocused
          ? 'border-2 border-accent-ink bg-accent-tint'
          : `border ${blurredBorder}`,
      )}
    >
      <AppText size="heading" weight="bold">
        {digit}
      </AppText>
    </View>
  )
}

interface Props {
  code: string
  isInvalid: boolean
  onChangeText(text: string): void
}

export function CodeCells({ code, isInvalid, onChangeText }: Props) {
  const { t } = useTranslation('auth')
  return (
    <CodeField
      aria-label={t('code.label', { length: SIGN_IN_CODE_LENGTH })}
      value={code}
      onChangeText={onChangeText}
      cellCount={SIGN_IN_CODE_LENGTH}
      // The default, cellCount, would truncate a pasted "012 345".
      maxLength={undefined}
      // The system shows no Paste menu for an empty input without a caret.
      caretHidden={code !== ''}
      inputMode="numeric"
      autoFocus
      rootStyle={ROOT_STYLE}
      textInputStyle={INPUT_STYLE}
      renderCell={({ index, symbol, isFocused }) => (
        <CodeCell
          key={index}
          digit={symbol}
          isFocused={isFocused}
          isInvalid={isInvalid}
        />
      )}
    />
  )
}
