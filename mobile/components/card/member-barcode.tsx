import { PALETTES } from '@second-steep/domain/theme'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, View } from 'react-native'
import Barcode from 'react-native-barcode-svg'

import { AppText } from '@/components/ui/app-text'

/** Code 128 encodes 12 digits in 101 modules, and needs 10 blank on each side. */
const MODULE_COUNT = 101 + 2 * 10

/** Whole device pixels keep the edges of the bars sharp. */
function calculateModuleWidth(availableWidth: number): number {
  const pixelRatio = PixelRatio.get()
  return Math.floor((availableWidth * pixelRatio) / MODULE_COUNT) / pixelRatio
}

/** Fills its parent, and is dark on white in both colour schemes, for scanners. */
export function MemberBarcode({ memberCode }: { memberCode: string }) {
  const { t } = useTranslation('card')
  const [size, setSize] = useState({ width: 0, height: 0 })
  const digits = memberCode.replace(/\d{4}(?=\d)/g, '$& ')

  return (
    <View
      accessible
      role="img"
      aria-label={t('barcode', { digits })}
      className="grow gap-3 rounded-card bg-on-matcha pb-4 pt-7"
    >
      <View
        className="min-h-32 grow"
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        {size.width > 0 && (
          <View className="absolute inset-0 items-center">
            <Barcode
              value={memberCode}
              format="CODE128"
              singleBarWidth={calculateModuleWidth(size.width)}
              maxWidth={size.width}
              height={size.height}
              lineColor={PALETTES.light.ink}
              backgroundColor={PALETTES.light.card}
            />
          </View>
        )}
      </View>
      <AppText
        size="section"
        weight="semibold"
        tone="on-accent"
        className="text-center tracking-[2px]"
      >
        {digits}
      </AppText>
    </View>
  )
}
