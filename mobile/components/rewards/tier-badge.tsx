import { type Tier, TIER_NAMES } from '@second-steep/domain/coins'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'

import { TierEmblem } from './tier-emblem'

/** Has its own background, so it is legible on a card and on matcha. */
export function TierBadge({ tier }: { tier: Tier }) {
  const { t } = useTranslation('rewards')
  return (
    <View
      accessible
      role="img"
      aria-label={t('tier.badge', { tier: TIER_NAMES[tier] })}
      className="flex-row items-center gap-1.5 rounded-full bg-matcha-fill py-1 pl-1 pr-3"
    >
      <TierEmblem tier={tier} size={24} />
      <AppText size="secondary" weight="semibold" tone="on-matcha">
        {TIER_NAMES[tier]}
      </AppText>
    </View>
  )
}
