import { View } from 'react-native'

import { AppText } from './app-text'

interface Props {
  label: string
  value: string
  isTotal?: boolean
}

export function ValueRow({ label, value, isTotal = false }: Props) {
  const size = isTotal ? 'header' : 'body'
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-row justify-between gap-4"
    >
      <AppText
        size={size}
        weight={isTotal ? 'bold' : 'regular'}
        tone={isTotal ? 'ink' : 'muted'}
        className="shrink"
      >
        {label}
      </AppText>
      <AppText
        size={size}
        weight={isTotal ? 'bold' : 'medium'}
        className="max-w-[65%] text-right"
      >
        {value}
      </AppText>
    </View>
  )
}
