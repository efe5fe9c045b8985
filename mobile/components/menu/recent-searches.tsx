import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ChipRow } from '@/components/ui/chip-row'
import { PillButton } from '@/components/ui/pill-button'
import { TextButton } from '@/components/ui/text-button'
import { useRecentSearchesStore } from '@/stores/recent-searches.store'

export function RecentSearches({
  onSearch,
}: {
  onSearch(query: string): void
}) {
  const { t } = useTranslation('menu')
  const { queries, clearQueries } = useRecentSearchesStore()
  if (queries.length === 0) return null
  return (
    <View className="mb-2 border-b border-line pb-3">
      <View className="flex-row items-center justify-between px-4">
        <AppText role="heading" weight="semibold" tone="muted">
          {t('search.recent')}
        </AppText>
        <TextButton
          label={t('clear')}
          aria-label={t('search.clearRecent')}
          onPress={clearQueries}
          className="items-end"
        />
      </View>
      <ChipRow role="group" label={t('search.recent')}>
        {queries.map((query) => (
          <PillButton
            key={query}
            label={query}
            icon="time-outline"
            variant="outline"
            size="small"
            onPress={() => onSearch(query)}
          />
        ))}
      </ChipRow>
    </View>
  )
}
