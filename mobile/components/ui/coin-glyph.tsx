import { BRAND_MARK } from '@second-steep/domain/brand-mark'
import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

export const CoinGlyph = memo(function CoinGlyph({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox}>
        {BRAND_MARK.circles.map((circle) => (
          <Circle key={circle.r} {...circle} />
        ))}
        {BRAND_MARK.paths.map((path) => (
          <Path key={path.d} {...path} />
        ))}
      </Svg>
    </View>
  )
})
