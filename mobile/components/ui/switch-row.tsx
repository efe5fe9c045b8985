import { Switch, View } from 'react-native'

import { usePalette } from '@/hooks/use-palette'

import { RowLabel } from './row-label'

interface Props {
  label: string
  detail?: string
  isOn: boolean
  onChange(isOn: boolean): void
  isDisabled?: boolean
}

export function SwitchRow({
  label,
  detail,
  isOn,
  onChange,
  isDisabled,
}: Props) {
  const palette = usePalette()
  // React Native for Web reads the "on" thumb colour from a separate prop.
  const thumbColors = {
    thumbColor: palette['on-matcha'],
    activeThumbColor: palette['on-matcha'],
  }
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <RowLabel label={label} detail={detail} />
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: palette.outline, true: palette.accent }}
        {...thumbColors}
      />
    </View>
  )
}
