import type { User } from '@second-steep/domain/contracts/user'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { TierBadge } from '@/components/rewards/tier-badge'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'

/** The first letters of the first and last words; empty without a letter. */
function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? [])
  return (first + (others.at(-1) ?? '')).toUpperCase()
}

export function MemberSummary({ member }: { member: User }) {
  const { t } = useTranslation(['card', 'common'])
  const initials = getInitials(member.name ?? '')
  return (
    <View className="flex-row items-center gap-4 rounded-feature bg-matcha p-4">
      <View
        aria-hidden
        className="h-16 w-16 items-center justify-center rounded-full bg-accent"
      >
        {initials ? (
          <AppText
            size="heading"
            weight="bold"
            tone="on-accent"
            allowFontScaling={false}
          >
            {initials}
          </AppText>
        ) : (
          <Icon name="person" size={28} tone="on-accent" />
        )}
      </View>
      <View className="flex-1 gap-1.5">
        <AppText
          size="heading"
          weight="bold"
          tone="on-matcha"
          numberOfLines={2}
        >
          {member.name ?? t('unnamedMember')}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <TierBadge tier={member.tier} />
          <AppText weight="semibold" tone="on-matcha-accent">
            {t('common:coins', { count: member.coinBalance })}
          </AppText>
        </View>
      </View>
    </View>
  )
}
