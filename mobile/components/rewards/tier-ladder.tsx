import {
  getNextTierProgress,
  getTier,
  GOLD_SPOON_MULTIPLIER,
  type Tier,
  TIER_NAMES,
  TIER_THRESHOLDS,
  TIERS,
} from '@second-steep/domain/coins'
import { cx } from 'class-variance-authority'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ProgressTrack } from '@/components/ui/progress-track'
import { joinDetails } from '@/lib/text/describe-order'

import { TierEmblem } from './tier-emblem'

const LABEL_ALIGNMENTS: Record<Tier, { column: string; text: string }> = {
  sprout: { column: 'flex-1', text: 'text-left' },
  whisk: { column: 'px-2.5', text: 'text-center' },
  goldSpoon: { column: 'flex-1', text: 'text-right' },
}

function TierLabel({ tier, isCurrent }: { tier: Tier; isCurrent: boolean }) {
  const { t } = useTranslation('rewards')
  const { column, text } = LABEL_ALIGNMENTS[tier]
  const values = { tier: TIER_NAMES[tier], coins: TIER_THRESHOLDS[tier] }
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([
        t('tier.step', values),
        isCurrent && t('tier.current'),
      ])}
      className={column}
    >
      <AppText
        size="secondary"
        weight={isCurrent ? 'bold' : 'medium'}
        tone={isCurrent ? 'on-matcha-accent' : 'on-matcha'}
        className={text}
      >
        {values.tier}
      </AppText>
      <AppText size="caption" tone="on-matcha-muted" className={text}>
        {t('tier.threshold', values)}
      </AppText>
    </View>
  )
}

/** The track that leads to `tier` from the tier below it. */
function TierTrack({
  tier,
  lifetimeCoins,
}: {
  tier: Tier
  lifetimeCoins: number
}) {
  const { t } = useTranslation('rewards')
  const next = getNextTierProgress(lifetimeCoins)
  const isReached = lifetimeCoins >= TIER_THRESHOLDS[tier]
  return (
    <View className="flex-1">
      <ProgressTrack
        label={t('tier.progress', { tier: TIER_NAMES[tier] })}
        fraction={next?.tier === tier ? next.fraction : Number(isReached)}
        background="matcha-fill"
      />
    </View>
  )
}

function LifetimeSummary({ lifetimeCoins }: { lifetimeCoins: number }) {
  const { t } = useTranslation('rewards')
  const next = getNextTierProgress(lifetimeCoins)
  return (
    <AppText size="secondary" weight="semibold" tone="on-matcha">
      {joinDetails([
        t('tier.lifetime', { coins: lifetimeCoins }),
        next &&
          t('tier.toNext', {
            coins: next.missingCoins,
            tier: TIER_NAMES[next.tier],
          }),
      ])}
    </AppText>
  )
}

/** The lower part of a matcha card. A guest has no `lifetimeCoins`. */
export function TierLadder({ lifetimeCoins }: { lifetimeCoins?: number }) {
  const { t } = useTranslation('rewards')
  const currentTier =
    lifetimeCoins === undefined ? null : getTier(lifetimeCoins)
  return (
    <View className="border-t border-matcha-fill pt-3">
      <View className="flex-row items-center gap-2">
        {TIERS.map((tier, index) => (
          <Fragment key={tier}>
            {index > 0 && (
              <TierTrack tier={tier} lifetimeCoins={lifetimeCoins ?? 0} />
            )}
            <View
              className={cx(
                tier === currentTier &&
                  'rounded-full border-2 border-on-matcha-accent p-0.5',
              )}
            >
              <TierEmblem tier={tier} size={44} />
            </View>
          </Fragment>
        ))}
      </View>
      <View className="mb-2.5 mt-1 flex-row">
        {TIERS.map((tier) => (
          <TierLabel key={tier} tier={tier} isCurrent={tier === currentTier} />
        ))}
      </View>
      {lifetimeCoins !== undefined && (
        <LifetimeSummary lifetimeCoins={lifetimeCoins} />
      )}
      <AppText size="secondary" tone="on-matcha-muted">
        {t('tier.perk', { multiplier: GOLD_SPOON_MULTIPLIER })}
      </AppText>
    </View>
  )
}
