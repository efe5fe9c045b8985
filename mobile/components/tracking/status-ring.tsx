import type { Order } from '@second-steep/domain/contracts/order'
import { getRemainingFraction } from '@second-steep/domain/countdown'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { ItemPicture } from '@/components/ui/item-picture'
import {
  type OrderPhase,
  useRemainingSeconds,
} from '@/hooks/order/use-order-progress'
import { formatClockTime } from '@/lib/text/format-time'

import { CountdownText } from './countdown-text'
import { ProgressRing } from './progress-ring'

const COUNTDOWN_FONT_SIZE = 44

// Takes `children`, so that a tick does not re-render them.
function CountdownRing({
  order,
  children,
}: PropsWithChildren<{ order: Order }>) {
  const fraction = getRemainingFraction(order, useRemainingSeconds(order))
  return <ProgressRing fraction={fraction}>{children}</ProgressRing>
}

/** Holds the countdown, then the number to call out; otherwise the first item. */
export function StatusRing({
  order,
  phase,
}: {
  order: Order
  phase: OrderPhase
}) {
  const { t } = useTranslation('tracking')

  if (phase === 'preparing' && order.readyAt) {
    return (
      <CountdownRing order={order}>
        <CountdownText order={order} fontSize={COUNTDOWN_FONT_SIZE} />
        <AppText size="secondary" tone="muted" className="text-center">
          {t('readyAbout', { time: formatClockTime(order.readyAt) })}
        </AppText>
      </CountdownRing>
    )
  }

  if (phase === 'ready' || phase === 'completed') {
    return (
      <ProgressRing fraction={1} color="success">
        <View className="h-40 w-40 items-center justify-center rounded-full bg-matcha">
          <Icon name="checkmark-circle" size={28} tone="on-matcha-accent" />
          <AppText
            tone="on-matcha-muted"
            allowFontScaling={false}
            className="mt-1"
          >
            {t('orderNumber')}
          </AppText>
          <AppText
            size="balance"
            weight="bold"
            tone="on-matcha"
            allowFontScaling={false}
          >
            {order.number}
          </AppText>
        </View>
      </ProgressRing>
    )
  }

  return (
    <ProgressRing
      fraction={phase === 'paid' || phase === 'almostReady' ? 1 : 0}
    >
      <ItemPicture
        url={order.lines[0]?.thumbnailUrl ?? null}
        isGreyed={phase === 'cancelled'}
        className="h-40 w-40 rounded-full"
      />
    </ProgressRing>
  )
}
