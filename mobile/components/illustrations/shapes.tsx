import { BRAND_MARK } from '@second-steep/domain/brand-mark'
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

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
interface ShapeProps {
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

export function TeacupShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Ellipse cy={-3} rx={64} ry={11} fill={ART_COLORS.blushShade} />
      <Ellipse cy={-6} rx={64} ry={10} fill={ART_COLORS.blush} />
      <Ellipse cy={-7} rx={32} ry={5} fill={ART_COLORS.blushShade} />
      <Path
        d="M42-50C68-56 68-22 32-22"
        fill="none"
        stroke={ART_COLORS.creamShade}
        strokeWidth={7}
      />
      <Path
        d="M-47-60C-47-26-28-6 0-6S47-26 47-60Z"
        fill={ART_COLORS.creamShade}
      />
      <Path
        d="M-47-60C-47-26-28-6 0-6C20-10 34-30 34-60Z"
        fill={ART_COLORS.cream}
      />
      <Ellipse cy={-60} rx={47} ry={14} fill={ART_COLORS.cream} />
      <Ellipse cy={-60} rx={42} ry={11} fill={ART_COLORS.leafShade} />
      <Ellipse cy={-58.5} rx={39} ry={9.5} fill={ART_COLORS.leaf} />
      <Path
        d="M0-52C-28-59-14-68 0-62C14-68 28-59 0-52Z"
        fill={ART_COLORS.cream}
      />
    </G>
  )
}

export function PaperCupShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path
        d="M-31-84H31L23-5Q22 0 17 0H-17Q-22 0-23-5Z"
        fill={ART_COLORS.cream}
      />
      <Path d="M19-84H31L23-5Q22 0 17 0H12Z" fill={ART_COLORS.creamShade} />
      <Path d="M-30-62H30L26-22H-26Z" fill={ART_COLORS.blush} />
      <Path d="M17-62H30L26-22H14Z" fill={ART_COLORS.blushShade} />
      <Path
        d="M-27-88L-24-97Q-23-99-20-99H20Q23-99 24-97L27-88Z"
        fill={ART_COLORS.amberShade}
      />
      <Rect
        x={-35}
        y={-90}
        width={70}
        height={9}
        rx={4}
        fill={ART_COLORS.amber}
      />
      <CoinShape transform="translate(-2 -42) scale(0.52)" />
    </G>
  )
}

export function IcedMatchaShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path
        d="M8-80L15-112"
        stroke={ART_COLORS.amber}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M-31-90H31L24-6Q23 0 17 0H-17Q-23 0-24-6Z"
        fill={ART_COLORS.cream}
      />
      <Path d="M-31-90H31L28-52Q14-42 0-50T-28-50Z" fill={ART_COLORS.leaf} />
      <Path
        d="M-25.5-24Q-14-32-2-24T25.5-26L24-6Q23 0 17 0H-17Q-23 0-24-6Z"
        fill={ART_COLORS.berry}
      />
      <G fill={ART_COLORS.cream} opacity={0.5}>
        <Rect
          x={-8}
          y={-8}
          width={16}
          height={16}
          rx={4}
          transform="translate(-13 -74) rotate(-14)"
        />
        <Rect
          x={-8}
          y={-8}
          width={16}
          height={16}
          rx={4}
          transform="translate(11 -68) rotate(18)"
        />
      </G>
      <Rect
        x={-33}
        y={-93}
        width={66}
        height={5}
        rx={2.5}
        fill={ART_COLORS.cream}
      />
    </G>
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
