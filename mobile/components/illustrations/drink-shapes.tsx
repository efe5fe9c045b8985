import { Ellipse, G, Path, Rect } from 'react-native-svg'

import { ART_COLORS, CoinShape, type ShapeProps } from './shapes'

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
