import type { MenuEntry } from '@second-steep/domain/menu-index'
import { suggestQueries } from '@second-steep/domain/search-suggestions'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { IconTile } from '@/components/ui/icon-tile'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { TextButton } from '@/components/ui/text-button'

interface Props {
  /** The entries that were searched. */
  entries: MenuEntry[]
  query: string
  /** Shown when there is no near spelling to offer. */
  hint: string
  closeLabel: string
  onSearch(query: string): void
  onClose(): void
}

/** Shorter than a StateMessage, so that its actions fit above the keyboard. */
export function NoMatches({
  entries,
  query,
  hint,
  closeLabel,
  onSearch,
  onClose,
}: Props) {
  const { t } = useTranslation('menu')
  const suggestions = suggestQueries(entries, query)

  return (
    <Panel className="items-center gap-2">
      <View className="mt-2">
        <IconTile icon="search" />
      </View>
      <AppText role="heading" size="section" weight="bold">
        {t('search.noMatch')}
      </AppText>
      <AppText tone="muted" className="text-center">
        {suggestions.length > 0 ? t('search.didYouMean') : hint}
      </AppText>
      {suggestions.length > 0 && (
        <View className="mt-1 w-full flex-row flex-wrap justify-center gap-2">
          {suggestions.map((suggestion) => (
            <PillButton
              key={suggestion}
              label={suggestion}
              size="small"
              onPress={() => onSearch(suggestion)}
              className="max-w-full"
            />
          ))}
        </View>
      )}
      <TextButton label={closeLabel} onPress={onClose} />
    </Panel>
  )
}
