import type { Order } from '@second-steep/domain/contracts/order'
import { formatCountdown } from '@second-steep/domain/countdown'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, type AppTextProps } from '@/components/ui/app-text'
import { useRemainingSeconds } from '@/hooks/order/use-order-progress'

// The typeface has no tabular figures, so each character gets a fixed cell.
const DIGIT_WIDTH_EM = 0.72
const COLON_WIDTH_EM = 0.34
const LINE_HEIGHT_EM = 1.25

interface Props extends Pick<AppTextProps, 'tone'> {
  order: Order
  fontSize: number
}

export function CountdownText({ order, fontSize, tone }: Props) {
  const { t } = useTranslation('tracking')
  const seconds = useRemainingSeconds(order)
  return (
    <View
      accessible
      role="timer"
      aria-label={t('timeLeft', {
        minutes: Math.floor(seconds / 60),
        seconds: seconds % 60,
      })}
      className="flex-row"
    >
      {Array.from(formatCountdown(seconds), (character, index) => (
        <AppText
          key={index}
          weight="bold"
          tone={tone}
          allowFontScaling={false}
          className="text-center"
          style={{
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT_EM,
            width:
              fontSize * (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
          }}
        >
          {character}
        </AppText>
      ))}
    </View>
  )
}
