import { useNavigation } from '@react-navigation/native'
import type { Reward } from '@second-steep/domain/contracts/reward'
import { cx } from 'class-variance-authority'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { Icon } from '@/components/ui/icon'
import { ItemPicture } from '@/components/ui/item-picture'
import { ProgressTrack } from '@/components/ui/progress-track'
import { Tappable } from '@/components/ui/tappable'
import {
  useRewardChoices,
  useRewardOffer,
} from '@/hooks/rewards/use-reward-offers'
import { useIsCompact } from '@/hooks/use-is-compact'
import { joinDetails } from '@/lib/text/describe-order'
import { describeRewardBlocker } from '@/lib/text/describe-reward-blocker'
import { useIsSignedIn } from '@/stores/session.store'

import { RewardChooserSheet } from './reward-chooser-sheet'

function CoinCost({ costCoins }: { costCoins: number }) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-1.5">
      <CoinGlyph size={18} />
      <AppText size="secondary" weight="bold">
        {t('coins', { count: costCoins })}
      </AppText>
    </View>
  )
}

/** Only drawn as a button: the whole card is the control. */
function ChooseLabel() {
  const { t } = useTranslation('rewards')
  return (
    <View className="min-h-11 items-center justify-center rounded-full bg-accent px-4">
      <AppText weight="bold" tone="on-accent">
        {t('card.choose')}
      </AppText>
    </View>
  )
}

export function RewardCard({ reward }: { reward: Reward }) {
  const { t } = useTranslation(['rewards', 'common'])
  const navigation = useNavigation()
  const isSignedIn = useIsSignedIn()
  const isCompact = useIsCompact()
  const offer = useRewardOffer(reward)
  const { choices } = useRewardChoices(reward)
  const [isChooserOpen, setIsChooserOpen] = useState(false)

  const { rewardClass, costCoins } = reward
  const name = t(`common:rewardName.${rewardClass}`)
  const availableChoices = choices?.filter(({ status }) => status !== 'soldOut')
  const detail =
    describeRewardBlocker(offer) ??
    (availableChoices &&
      t(`card.${rewardClass}`, { count: availableChoices.length }))
  const isAffordable = offer?.status === 'available'
  const hasNoChoices = availableChoices?.length === 0
  const coverEntry = choices?.[0]?.entry

  return (
    <>
      <Tappable
        role="button"
        aria-label={joinDetails([
          name,
          t('common:coins', { count: costCoins }),
          detail,
        ])}
        disabled={isSignedIn && !isAffordable}
        onPress={() =>
          isSignedIn ? setIsChooserOpen(true) : navigation.navigate('SignIn')
        }
        className="flex-row items-center gap-3 rounded-card bg-card p-2 pr-3.5"
      >
        <ItemPicture
          url={coverEntry?.thumbnailUrl ?? null}
          placeholderColor={coverEntry?.imageColor}
          isGreyed={coverEntry?.available === false}
          className="min-h-24 w-24 self-stretch rounded-field"
        />
        <View
          className={cx(
            'flex-1 gap-2 py-1',
            !isCompact && 'flex-row items-center',
          )}
        >
          <View className={cx('gap-1', !isCompact && 'flex-1')}>
            <AppText size="input" weight="bold">
              {name}
            </AppText>
            <CoinCost costCoins={costCoins} />
            <AppText size="secondary" tone="muted">
              {detail}
            </AppText>
            {offer?.status === 'insufficientCoins' && (
              <ProgressTrack
                label={name}
                fraction={1 - offer.missingCoins / costCoins}
              />
            )}
          </View>
          {isAffordable && !hasNoChoices && <ChooseLabel />}
        </View>
        {isAffordable && hasNoChoices && (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )}
      </Tappable>
      <RewardChooserSheet
        reward={reward}
        isOpen={isChooserOpen}
        onClose={() => setIsChooserOpen(false)}
      />
    </>
  )
}
