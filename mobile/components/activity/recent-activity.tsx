import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { IconTile } from '@/components/ui/icon-tile'
import { Panel } from '@/components/ui/panel'
import { SectionFallback } from '@/components/ui/section-fallback'
import { SectionHead } from '@/components/ui/section-head'
import { TextButton } from '@/components/ui/text-button'
import { useLedger } from '@/hooks/rewards/use-ledger'

import { LedgerRow } from './ledger-row'
import { PendingCoins } from './pending-coins'

const RECENT_ENTRY_COUNT = 3

function RecentEntries() {
  const { t } = useTranslation('rewards')
  const ledgerQuery = useLedger('all')
  const entries = ledgerQuery.data?.slice(0, RECENT_ENTRY_COUNT)

  if (!entries) return <SectionFallback query={ledgerQuery} />
  if (entries.length === 0) {
    return (
      <Panel className="flex-row items-center gap-3">
        <IconTile icon="leaf-outline" variant="success" />
        <View className="flex-1">
          <AppText weight="semibold">{t('activity.empty.all.title')}</AppText>
          <AppText size="secondary" tone="muted">
            {t('activity.empty.all.message')}
          </AppText>
        </View>
      </Panel>
    )
  }
  return (
    <View>
      {entries.map((entry, index) => (
        <LedgerRow
          key={entry.id}
          entry={entry}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      ))}
    </View>
  )
}

export function RecentActivity() {
  const { t } = useTranslation(['rewards', 'common'])
  const navigation = useNavigation()
  return (
    <View>
      <SectionHead
        title={t('activity.recent')}
        action={
          <TextButton
            label={t('common:seeAll')}
            aria-label={t('activity.seeAll')}
            onPress={() => navigation.navigate('Activity')}
          />
        }
      />
      <View className="gap-3">
        <PendingCoins />
        <RecentEntries />
      </View>
    </View>
  )
}
