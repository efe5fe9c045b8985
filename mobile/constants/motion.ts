import type { WithSpringConfig } from 'react-native-reanimated'

export const PRESSED_SCALE = 0.97

export const SPRINGS = {
  tabSlide: { stiffness: 420, damping: 38, mass: 0.8, overshootClamping: true },
  sheet: { stiffness: 500, damping: 45, mass: 1, overshootClamping: true },
  pop: { stiffness: 600, damping: 30, mass: 0.6, overshootClamping: true },
  progress: { stiffness: 120, damping: 22, mass: 1, overshootClamping: true },
} satisfies Record<string, WithSpringConfig>
