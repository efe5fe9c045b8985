import { TIER_NAMES } from '@second-steep/domain/coins'
import type { User } from '@second-steep/domain/contracts/user'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { TierEmblem } from '@/components/rewards/tier-emblem'
import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { useMaxBrightness } from '@/hooks/use-max-brightness'
import { joinDetails } from '@/lib/text/describe-order'

import { MemberBarcode } from './member-barcode'

/** In a shorter window the emblem would push the barcode off the screen. */
const MIN_HEIGHT_FOR_EMBLEM = 780

export function MembershipCard({ member }: { member: User }) {
  const { t } = useTranslation(['card', 'common'])
  const { height, fontScale } = useWindowDimensions()
  useMaxBrightness()

  return (
    <View className="grow rounded-feature bg-matcha p-2">
      <View className="flex-row items-center justify-center gap-2 pt-2">
        <CoinGlyph size={24} />
        <AppText size="row" weight="bold" tone="on-matcha">
          {t('common:appName')}
        </AppText>
      </View>
      <View className="grow items-center justify-center p-3">
        {height / fontScale >= MIN_HEIGHT_FOR_EMBLEM && (
          <View className="mb-2 rounded-full bg-matcha-fill p-2">
            <TierEmblem tier={member.tier} size={96} />
          </View>
        )}
        <AppText
          size="title"
          weight="bold"
          tone="on-matcha"
          numberOfLines={2}
          className="max-w-full text-center"
        >
          {member.name ?? t('unnamedMember')}
        </AppText>
        <AppText
          size="input"
          weight="semibold"
          tone="on-matcha-accent"
          className="text-center"
        >
          {joinDetails([
            TIER_NAMES[member.tier],
            t('common:coins', { count: member.coinBalance }),
          ])}
        </AppText>
      </View>
      <MemberBarcode memberCode={member.memberCode} />
      <AppText
        size="secondary"
        tone="on-matcha-muted"
        className="px-6 pb-2 pt-3 text-center"
      >
        {t('hint')}
      </AppText>
    </View>
  )
}
