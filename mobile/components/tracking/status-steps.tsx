import type { Order } from '@second-steep/domain/contracts/order'
import { getRemainingFraction } from '@second-steep/domain/countdown'
import { isFulfilledStatus } from '@second-steep/domain/order-status'
import { cx } from 'class-variance-authority'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { useRemainingSeconds } from '@/hooks/order/use-order-progress'

const STEPS = ['paid', 'preparing', 'ready'] as const

function ElapsedBar({ order }: { order: Order }) {
  const fraction = 1 - getRemainingFraction(order, useRemainingSeconds(order))
  return (
    <View
      className="h-2 min-w-2 rounded-full bg-accent"
      style={{ width: `${fraction * 100}%` }}
    />
  )
}

/** Renders nothing for an order that is unpaid or cancelled. */
export function StatusSteps({ order }: { order: Order }) {
  const { t } = useTranslation('tracking')
  const isFulfilled = isFulfilledStatus(order.status)
  const currentStep = isFulfilled
    ? 'ready'
    : STEPS.find((step) => step === order.status)
  if (!currentStep) return null

  const currentIndex = STEPS.indexOf(currentStep)
  return (
    <View
      accessible
      role="group"
      aria-label={t('steps.label', {
        position: currentIndex + 1,
        total: STEPS.length,
        name: t(`steps.${currentStep}`),
      })}
      className="flex-row gap-1.5"
    >
      {STEPS.map((step, index) => {
        const isReached = index <= currentIndex
        const isCountingDown = step === 'preparing' && step === currentStep
        return (
          <View key={step} className="flex-1 gap-1.5">
            <View className="h-2 rounded-full bg-fill">
              {isCountingDown && <ElapsedBar order={order} />}
              {isReached && !isCountingDown && (
                <View
                  className={cx(
                    'h-2 rounded-full',
                    isFulfilled ? 'bg-success' : 'bg-accent',
                  )}
                />
              )}
            </View>
            <AppText
              size="caption"
              weight={isReached ? 'semibold' : 'regular'}
              tone={isReached ? 'ink' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`steps.${step}`)}
            </AppText>
          </View>
        )
      })}
    </View>
  )
}
