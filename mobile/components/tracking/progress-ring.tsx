import type { ColorName } from '@second-steep/domain/theme'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { usePalette } from '@/hooks/use-palette'

const SIZE = 208
const CENTER = SIZE / 2
const STROKE_WIDTH = 12
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
}

interface Props extends PropsWithChildren {
  /** The drawn share of the ring, from 0 to 1, clockwise from the top. */
  fraction: number
  color?: ColorName
}

export function ProgressRing({ fraction, color = 'accent', children }: Props) {
  const palette = usePalette()
  return (
    <View
      className="items-center justify-center self-center px-6"
      style={{ width: SIZE, height: SIZE }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={palette.fill} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={palette[color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  )
}
