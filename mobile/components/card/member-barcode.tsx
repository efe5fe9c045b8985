import { PALETTES } from '@second-steep/domain/theme'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, useWindowDimensions, View } from 'react-native'
import Barcode from 'react-native-barcode-svg'

import { AppText } from '@/components/ui/app-text'

/** Code 128 encodes 12 digits in 101 modules, and needs 10 blank on each side. */
const MODULE_COUNT = 101 + 2 * 10

/** Of the window's height. */
const BAR_HEIGHT_FRACTION = 0.2

/** Whole device pixels keep the edges of the bars sharp. */
function calculateModuleWidth(availableWidth: number): number {
  const pixelRatio = PixelRatio.get()
  return Math.floor((availableWidth * pixelRatio) / MODULE_COUNT) / pixelRatio
}

/** Dark on white in both colour schemes, as scanners require. */
export function MemberBarcode({ memberCode }: { memberCode: string }) {
  const { t } = useTranslation('card')
  const [width, setWidth] = useState(0)
  const barHeight = Math.round(
    useWindowDimensions().height * BAR_HEIGHT_FRACTION,
  )
  const digits = memberCode.replace(/\d{4}(?=\d)/g, '$& ')

  return (
    <View
      accessible
      role="img"
      aria-label={t('barcode', { digits })}
      className="items-center gap-3 rounded-card bg-on-matcha pb-4 pt-7"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height: barHeight }}>
        {width > 0 && (
          <Barcode
            value={memberCode}
            format="CODE128"
            singleBarWidth={calculateModuleWidth(width)}
            maxWidth={width}
            height={barHeight}
            lineColor={PALETTES.light.ink}
            backgroundColor={PALETTES.light.card}
          />
        )}
      </View>
      <AppText
        size="input"
        weight="semibold"
        tone="on-accent"
        className="text-center tracking-[2px]"
      >
        {digits}
      </AppText>
    </View>
  )
}
