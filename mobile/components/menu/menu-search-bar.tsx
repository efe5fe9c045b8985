import { useIsFocused } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SearchField } from '@/components/ui/search-field'
import { TextButton } from '@/components/ui/text-button'
import { useDismissKey } from '@/hooks/use-dismiss-key'
import { useRecentSearchesStore } from '@/stores/recent-searches.store'

interface Props extends PropsWithChildren {
  /** Null while the search is closed. */
  text: string | null
  onChangeText(text: string): void
  onClose(): void
}

/** `children` sit beside the field; Cancel replaces them during a search. */
export function MenuSearchBar({
  text,
  onChangeText,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation(['menu', 'common'])
  const addQuery = useRecentSearchesStore((state) => state.addQuery)
  const isScreenFocused = useIsFocused()
  const isOpen = text !== null
  const value = text ?? ''
  useDismissKey(isOpen && isScreenFocused, onClose)

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-1">
      <View className="flex-1">
        <SearchField
          label={t('search.label')}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => onChangeText(value)}
          onSubmitEditing={() => addQuery(value)}
        />
      </View>
      {isOpen ? (
        <TextButton
          label={t('common:cancel')}
          onPress={onClose}
          className="pl-1"
        />
      ) : (
        children
      )}
    </View>
  )
}
