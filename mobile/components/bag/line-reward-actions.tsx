import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { Tappable } from '@/components/ui/tappable'
import { TextButton } from '@/components/ui/text-button'

import type { BagLineProps } from './bag-line-props'

/** The actions of a reward line, or the offer to turn a paid line into one. */
export function LineRewardActions({
  line,
  reward,
  redeemableReward,
  actions,
  onSwap,
}: BagLineProps) {
  const { t } = useTranslation('bag')

  if (redeemableReward) {
    const label = t('line.useCoins', { count: redeemableReward.costCoins })
    return (
      <Tappable
        role="button"
        aria-label={label}
        onPress={() => actions.setLineReward(line, redeemableReward)}
        className="min-h-11 flex-row flex-wrap content-center items-center gap-x-2 rounded-field bg-accent-tint px-3 py-1"
      >
        <CoinGlyph size={18} />
        <AppText weight="semibold" tone="accent-ink" className="grow">
          {label}
        </AppText>
        <AppText size="secondary" tone="muted">
          {t('line.makeFree', { count: line.qty })}
        </AppText>
      </Tappable>
    )
  }

  if (!line.isReward) return null
  return (
    <View className="-mb-2 flex-row flex-wrap justify-around gap-x-3 border-t border-line">
      {reward && (
        <>
          <TextButton
            label={t('line.swap')}
            size="secondary"
            tone="ink"
            onPress={() => onSwap(line.id, reward)}
          />
          <TextButton
            label={t('line.payInstead')}
            size="secondary"
            tone="ink"
            onPress={() => actions.setLineReward(line, null)}
          />
        </>
      )}
      <TextButton
        label={t('line.remove')}
        size="secondary"
        tone="ink"
        onPress={() => actions.removeLine(line.id)}
      />
    </View>
  )
}
