import { G, Path, Rect } from 'react-native-svg'

import { ART_COLORS, CoinShape, type ShapeProps } from './shapes'

export function PaperBagShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path
        d="M-26-86V-98C-26-126 14-126 14-98V-86"
        fill="none"
        stroke={ART_COLORS.amber}
        strokeWidth={6}
      />
      <Path
        d="M-42-92H42L48-7Q48 0 41 0H-41Q-48 0-48-7Z"
        fill={ART_COLORS.cream}
      />
      <Path d="M29-92H42L48-7Q48 0 41 0H31Z" fill={ART_COLORS.creamShade} />
      <Path d="M-42-92H29L29.3-78H-43Z" fill={ART_COLORS.blush} />
      <Path d="M29-92H42L43-78H29.3Z" fill={ART_COLORS.blushShade} />
      <CoinShape transform="translate(-8 -40) scale(0.85)" />
    </G>
  )
}

export function ReceiptShape({ transform }: ShapeProps) {
  return (
    <G transform={transform} strokeWidth={5} strokeLinecap="round">
      <Path
        d="M-40 0V-124l8 7 8-7 8 7 8-7 8 7 8-7 8 7 8-7 8 7 8-7V0Z"
        fill={ART_COLORS.cream}
      />
      <CoinShape transform="translate(0 -92) scale(0.58)" />
      <Path
        d="M-27-62H6M18-62H27M-27-49H-4M18-49H27M-27-36H2M18-36H27"
        stroke={ART_COLORS.blushShade}
      />
      <Path d="M-27-17H-10M10-17H27" stroke={ART_COLORS.leafShade} />
    </G>
  )
}

export function MemberCardShape({ transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Rect
        x={-66}
        y={-44}
        width={132}
        height={88}
        rx={12}
        fill={ART_COLORS.cream}
      />
      <Path
        d="M-66-16V-32Q-66-44-54-44H54Q66-44 66-32V-16Z"
        fill={ART_COLORS.blush}
      />
      <Path
        d="M-48-30H-8"
        stroke={ART_COLORS.berry}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <G stroke={ART_COLORS.shadow}>
        <Path
          d="M-48-4v36M-28-4v36M-4-4v36M5-4v36M30-4v36M48-4v36"
          strokeWidth={5}
        />
        <Path
          d="M-41-4v36M-36-4v36M-20-4v36M-12-4v36M13-4v36M21-4v36M37-4v36M42-4v36"
          strokeWidth={2}
        />
      </G>
    </G>
  )
}
