import type { MenuEntry, RewardClass } from '@second-steep/domain/menu-index'
import { suggestQueries } from '@second-steep/domain/search-suggestions'
import { useTranslation } from 'react-i18next'

import { PillButton } from '@/components/ui/pill-button'
import { StateMessage } from '@/components/ui/state-message'

interface Props {
  rewardClass: RewardClass
  entries: MenuEntry[]
  query: string
  onSearch(text: string): void
  onReset(): void
}

export function NoMatchingChoice({
  rewardClass,
  entries,
  query,
  onSearch,
  onReset,
}: Props) {
  const { t } = useTranslation('rewards')
  return (
    <StateMessage
      icon="search"
      title={t('chooser.noMatch.title')}
      message={t('chooser.noMatch.message', { query })}
    >
      {suggestQueries(entries, query).map((suggestion) => (
        <PillButton
          key={suggestion}
          label={t('chooser.noMatch.suggestion', { query: suggestion })}
          onPress={() => onSearch(suggestion)}
        />
      ))}
      <PillButton
        label={t(`chooser.noMatch.action.${rewardClass}`)}
        variant="secondary"
        onPress={onReset}
      />
    </StateMessage>
  )
}
