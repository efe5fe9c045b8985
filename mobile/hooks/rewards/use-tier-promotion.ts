import AsyncStorage from '@react-native-async-storage/async-storage'
import { useIsFocused } from '@react-navigation/native'
import { isHigherTier, type Tier, TIERS } from '@second-steep/domain/coins'
import type { User } from '@second-steep/domain/contracts/user'
import { useEffect, useState } from 'react'

import { useServices } from '@/hooks/use-services'
import { playSuccessHaptic } from '@/lib/feedback'

/**
 * Reports each new highest tier once, when the screen is focused. The tier
 * that a member first signs in with is the baseline, not a promotion.
 */
export function useTierPromotion({ id, tier }: User) {
  const { crashReporter } = useServices()
  const isFocused = useIsFocused()
  const [promotedTier, setPromotedTier] = useState<Tier | null>(null)

  useEffect(() => {
    async function detectPromotion() {
      const storageKey = `second-steep.highest-tier.${id}`
      const storedValue = await AsyncStorage.getItem(storageKey)
      const highestTier = TIERS.find((candidate) => candidate === storedValue)
      if (!highestTier) {
        await AsyncStorage.setItem(storageKey, tier)
      } else if (isFocused && isHigherTier(tier, highestTier)) {
        await AsyncStorage.setItem(storageKey, tier)
        setPromotedTier(tier)
        playSuccessHaptic()
      }
    }
    detectPromotion().catch(crashReporter.reportError)
  }, [id, tier, isFocused, crashReporter])

  return {
    isPromoted: promotedTier === tier,
    dismissPromotion: () => setPromotedTier(null),
  }
}
