import type { Tier } from '@second-steep/domain/coins'
import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { TIER_ARTWORK } from './tier-artwork'

interface Props {
  tier: Tier
  size: number
}

/** Decorative: the text beside it names the tier. */
export const TierEmblem = memo(function TierEmblem({ tier, size }: Props) {
  const { rimColor, faceColor, rotationDegrees, paths } = TIER_ARTWORK[tier]
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={rimColor} />
        <Circle cx={24} cy={24} r={21.4} fill={faceColor} />
        <G transform={`rotate(${rotationDegrees} 24 24)`} strokeLinecap="round">
          {paths.map((path) => (
            <Path key={path.d} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  )
})
