import { BRAND_MARK } from '@second-steep/domain/brand-mark'
import { Circle, G, Path, Rect } from 'react-native-svg'

// Illustrations always sit on matcha green, so they ignore the colour scheme.
export const ART_COLORS = {
  halo: '#2A5B42',
  shadow: '#173B29',
  cream: '#FFF6E6',
  creamShade: '#EFDDBF',
  amber: '#F7A737',
  amberLight: '#FCC96B',
  amberShade: '#E08A17',
  leaf: '#8FBF6A',
  leafShade: '#5E9450',
  blush: '#F4CFC5',
  blushShade: '#E5B0A3',
  berry: '#DC4B55',
}

/** Each shape is drawn around the origin, and positioned by `transform`. */
export interface ShapeProps {
  transform: string
}

export function CoinShape({ transform }: ShapeProps) {
  return (
    <G transform={`${transform} translate(-24 -24)`}>
      <Circle cx={26} cy={26} r={24} fill={ART_COLORS.amberShade} />
      {BRAND_MARK.circles.map((circle) => (
        <Circle key={circle.r} {...circle} />
      ))}
      {BRAND_MARK.paths.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </G>
  )
}

export function LeafShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path d="M0 0C-13-9-12-27 0-40C12-27 13-9 0 0Z" fill={ART_COLORS.leaf} />
      <Path d="M0 0V-40C12-27 13-9 0 0Z" fill={ART_COLORS.leafShade} />
    </G>
  )
}

export function SparkleShape({ transform }: ShapeProps) {
  return (
    <Path
      transform={transform}
      d="M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8Z"
      fill={ART_COLORS.amberLight}
    />
  )
}

export function GiftBoxShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path
        d="M-44-56H44V-7Q44 0 37 0H-37Q-44 0-44-7Z"
        fill={ART_COLORS.cream}
      />
      <Path d="M30-56H44V-7Q44 0 37 0H30Z" fill={ART_COLORS.creamShade} />
      <Rect x={-9} y={-56} width={18} height={56} fill={ART_COLORS.berry} />
    </G>
  )
}

export function GiftLidShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path
        d="M0-18C-8-42-34-38-24-23C-20-18-8-18 0-18C8-42 34-38 24-23C20-18 8-18 0-18Z"
        fill="none"
        stroke={ART_COLORS.berry}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Rect
        x={-49}
        y={-17}
        width={98}
        height={17}
        rx={5}
        fill={ART_COLORS.blush}
      />
      <Rect x={-9} y={-17} width={18} height={17} fill={ART_COLORS.berry} />
    </G>
  )
}

const CODE_DOT_OFFSETS = [-40, -24, -8, 8, 24, 40]

export function TextedPhoneShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Rect
        x={-38}
        y={-132}
        width={76}
        height={132}
        rx={15}
        fill={ART_COLORS.blushShade}
      />
      <Rect
        x={-33}
        y={-127}
        width={66}
        height={122}
        rx={11}
        fill={ART_COLORS.blush}
      />
      <Rect
        x={-10}
        y={-122}
        width={20}
        height={5}
        rx={2.5}
        fill={ART_COLORS.blushShade}
      />
      <Rect
        x={-58}
        y={-104}
        width={116}
        height={38}
        rx={15}
        fill={ART_COLORS.cream}
      />
      <Path d="M-44-68L-48-54L-26-68Z" fill={ART_COLORS.cream} />
      {CODE_DOT_OFFSETS.map((offset) => (
        <Circle
          key={offset}
          cx={offset}
          cy={-85}
          r={4.5}
          fill={ART_COLORS.leafShade}
        />
      ))}
      <CoinShape transform="translate(0 -35) scale(0.68)" />
    </G>
  )
}
