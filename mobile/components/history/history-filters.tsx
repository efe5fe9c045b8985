import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDebouncedCallback } from 'use-debounce'

import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { SearchField } from '@/components/ui/search-field'
import type { HistoryFilter } from '@/hooks/order/use-order-history'

const STATUS_FILTERS = [undefined, 'active', 'completed', 'cancelled'] as const
const SEARCH_DEBOUNCE_MS = 250

interface Props {
  status: HistoryFilter['status']
  onChange(changes: HistoryFilter): void
}

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function HistoryFilters({ status, onChange }: Props) {
  const { t } = useTranslation('history')
  const [searchText, setSearchText] = useState('')
  const applySearch = useDebouncedCallback(
    (text: string) => onChange({ search: text.trim() || undefined }),
    SEARCH_DEBOUNCE_MS,
  )

  function handleSearchChange(text: string) {
    setSearchText(text)
    applySearch(text)
  }

  return (
    <View className="gap-2 py-1">
      <View className="px-4">
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={handleSearchChange}
        />
      </View>
      <ChipRow label={t('filters.label')}>
        {STATUS_FILTERS.map((statusFilter) => (
          <Chip
            key={statusFilter ?? 'all'}
            label={t(`filters.${statusFilter ?? 'all'}`)}
            isSelected={statusFilter === status}
            onPress={() => onChange({ status: statusFilter })}
          />
        ))}
      </ChipRow>
    </View>
  )
}
