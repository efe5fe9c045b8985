import { useState } from 'react'
import {
  Pressable,
  type PressableProps,
  type Role,
  type ViewStyle,
} from 'react-native'

import { PRESSED_SCALE } from '@/constants/motion'

const PRESSED_STYLE = { opacity: 0.85, transform: [{ scale: PRESSED_SCALE }] }

interface Props extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  role: Role
  style?: ViewStyle
}

/** The base of every control. Pass `aria-label` unless it contains its text. */
export function Tappable({ style, ...props }: Props) {
  const [isPressed, setIsPressed] = useState(false)
  return (
    <Pressable
      {...props}
      style={isPressed ? { ...style, ...PRESSED_STYLE } : style}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  )
}
