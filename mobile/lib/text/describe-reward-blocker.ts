import { MAX_REWARD_LINES } from '@second-steep/domain/limits'
import type { RewardAvailability } from '@second-steep/domain/rewards'
import { t } from 'i18next'

/** "30 coins to go" or "2 rewards already chosen"; null when nothing blocks. */
export function describeRewardBlocker(
  availability: RewardAvailability | null,
): string | null {
  if (availability?.status === 'insufficientCoins') {
    return t('rewards:card.missing', { count: availability.missingCoins })
  }
  if (availability?.status === 'limitReached') {
    return t('rewards:card.limitReached', { limit: MAX_REWARD_LINES })
  }
  return null
}
