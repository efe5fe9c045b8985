import { useNavigation } from '@react-navigation/native'
import { TIER_NAMES } from '@second-steep/domain/coins'
import type { User } from '@second-steep/domain/contracts/user'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CoinBalance } from '@/components/rewards/coin-balance'
import { RewardChooserSheet } from '@/components/rewards/reward-chooser-sheet'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { ProgressTrack } from '@/components/ui/progress-track'
import { Tappable } from '@/components/ui/tappable'
import { useNextReward } from '@/hooks/rewards/use-reward-offers'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useOpenTab } from '@/hooks/use-open-tab'
import { joinDetails } from '@/lib/text/describe-order'

type NextReward = NonNullable<ReturnType<typeof useNextReward>>

function NextRewardCaption({ status, reward, label }: NextReward) {
  const { t } = useTranslation('home')
  const isCompact = useIsCompact()
  return (
    <View className="flex-row items-center gap-1">
      <AppText
        weight="semibold"
        tone={status === 'earning' ? 'on-matcha' : 'on-matcha-accent'}
        className="flex-1"
      >
        {label}
      </AppText>
      {status === 'ready' && !isCompact && (
        <AppText weight="medium" tone="on-matcha">
          {t(`choose.${reward.rewardClass}`)}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} tone="on-matcha" />
    </View>
  )
}

/** Opens the chooser when a reward is affordable; else the bag or Rewards. */
export function CoinProgressCard({ member }: { member: User }) {
  const { t } = useTranslation('rewards')
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const nextReward = useNextReward(member.coinBalance)
  const [isChooserOpen, setIsChooserOpen] = useState(false)

  function handlePress() {
    if (nextReward?.status === 'ready') setIsChooserOpen(true)
    else if (nextReward?.status === 'inBag') navigation.navigate('Bag')
    else openTab('Rewards')
  }

  return (
    <>
      <Tappable
        role="button"
        aria-label={joinDetails([
          t('balance.label', { count: member.coinBalance }),
          t('tier.badge', { tier: TIER_NAMES[member.tier] }),
          nextReward?.label,
        ])}
        onPress={handlePress}
        className="gap-2.5 rounded-feature bg-matcha px-4 pb-4 pt-3"
      >
        <CoinBalance member={member} />
        {nextReward && (
          <>
            <ProgressTrack
              label={t('next.progress')}
              fraction={member.coinBalance / nextReward.reward.costCoins}
              background="matcha-fill"
            />
            <NextRewardCaption {...nextReward} />
          </>
        )}
      </Tappable>
      {nextReward && (
        <RewardChooserSheet
          reward={nextReward.reward}
          isOpen={isChooserOpen}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  )
}
