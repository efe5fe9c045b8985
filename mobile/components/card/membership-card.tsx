import type { User } from '@second-steep/domain/contracts/user'
import dayjs from 'dayjs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { TierBadge } from '@/components/rewards/tier-badge'
import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { useMaxBrightness } from '@/hooks/use-max-brightness'

import { MemberBarcode } from './member-barcode'

export function MembershipCard({ member }: { member: User }) {
  const { t } = useTranslation(['card', 'common'])
  useMaxBrightness()

  return (
    <View className="grow rounded-feature bg-matcha p-2">
      <View className="gap-8 p-3 pb-5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="flex-row items-center gap-2">
            <CoinGlyph size={32} />
            <AppText size="header" weight="bold" tone="on-matcha">
              {t('common:appName')}
            </AppText>
          </View>
          <TierBadge tier={member.tier} />
        </View>
        <View className="gap-1">
          <AppText
            size="title"
            weight="bold"
            tone="on-matcha"
            numberOfLines={2}
          >
            {member.name ?? t('unnamedMember')}
          </AppText>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText size="section" weight="bold" tone="on-matcha-accent">
              {t('common:coins', { count: member.coinBalance })}
            </AppText>
            <AppText size="secondary" tone="on-matcha-muted">
              {t('memberSince', {
                month: dayjs(member.createdAt).format('MMMM YYYY'),
              })}
            </AppText>
          </View>
        </View>
      </View>
      <MemberBarcode memberCode={member.memberCode} />
      <AppText
        size="secondary"
        tone="on-matcha-muted"
        className="px-4 pb-3 pt-4 text-center"
      >
        {t('hint')}
      </AppText>
    </View>
  )
}
