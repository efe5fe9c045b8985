import type { RewardClass } from '@second-steep/domain/menu-attributes'
import type { RewardChoice } from '@second-steep/domain/reward-choices'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { NoMatches } from '@/components/menu/no-matches'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { SearchField } from '@/components/ui/search-field'
import { useCurrentMenu } from '@/hooks/catalog/use-catalog'
import { useMenuSearch } from '@/hooks/menu/use-menu-search'

import { ChoiceGrid, type GridCell } from './choice-grid'
import type { ChoiceAction } from './choice-tile'

const isAvailableUsual = ({ isUsual, status }: RewardChoice) =>
  isUsual && status !== 'soldOut'

function insertHeadingAfterUsuals(
  choices: RewardChoice[],
  heading: string,
): GridCell[] {
  const usuals = choices.filter(isAvailableUsual)
  const others = choices.filter((choice) => !isAvailableUsual(choice))
  return usuals.length > 0 && others.length > 0
    ? [...usuals, heading, ...others]
    : choices
}

/** The search, category and item of the last pressed tile. */
export interface BrowsePosition {
  query: string
  category: string | null
  itemId: string
}

export interface ChoiceBrowserProps {
  rewardClass: RewardClass
  choices: RewardChoice[]
  /** Restored on mount: after Undo, and after Back from Item detail. */
  savedPosition: BrowsePosition | null
  onSavePosition(position: BrowsePosition): void
  onChoose(choice: RewardChoice): void
  onCustomise(choice: RewardChoice): void
}

export function ChoiceBrowser({
  rewardClass,
  choices,
  savedPosition,
  onSavePosition,
  onChoose,
  onCustomise,
}: ChoiceBrowserProps) {
  const { t } = useTranslation('rewards')
  const [searchText, setSearchText] = useState(savedPosition?.query ?? '')
  const [selectedCategory, setSelectedCategory] = useState(
    savedPosition?.category ?? null,
  )
  const entries = choices.map(({ entry }) => entry)
  const { query, results } = useMenuSearch(entries, searchText)
  const { menu } = useCurrentMenu()
  const categories = (menu?.categories ?? []).filter((category) =>
    entries.some((entry) => entry.category === category),
  )

  function listCells(): GridCell[] {
    if (results) {
      const choicesByEntry = new Map(
        choices.map((choice) => [choice.entry, choice]),
      )
      return results.flatMap((entry) => choicesByEntry.get(entry) ?? [])
    }
    if (selectedCategory)
      return choices.filter(({ entry }) => entry.category === selectedCategory)
    return insertHeadingAfterUsuals(choices, t(`chooser.more.${rewardClass}`))
  }

  function selectCategory(category: string | null) {
    setSearchText('')
    setSelectedCategory(category)
  }

  function handleSelect(choice: RewardChoice, action: ChoiceAction) {
    onSavePosition({
      query,
      category: selectedCategory,
      itemId: choice.entry.id,
    })
    if (action === 'choose') onChoose(choice)
    else onCustomise(choice)
  }

  const isSavedList =
    savedPosition?.query === query &&
    savedPosition.category === selectedCategory
  const firstChipLabel = t(
    choices.some(isAvailableUsual) ? 'chooser.usuals' : 'chooser.all',
  )
  return (
    <View className="flex-1 gap-2">
      <View className="px-4 pt-1">
        <SearchField
          label={t(`chooser.search.${rewardClass}`)}
          background="fill"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ChipRow label={t('chooser.categories')}>
        {[null, ...categories].map((category) => (
          <Chip
            key={category}
            label={category ?? firstChipLabel}
            background="fill"
            isSelected={!results && category === selectedCategory}
            onPress={() => selectCategory(category)}
          />
        ))}
      </ChipRow>
      <ChoiceGrid
        // A new key resets the scroll offset.
        key={`${selectedCategory}:${query}`}
        cells={listCells()}
        query={query}
        initialItemId={isSavedList ? savedPosition.itemId : null}
        emptyState={
          <NoMatches
            entries={entries}
            query={query}
            hint={t('chooser.noMatch.message', { query })}
            closeLabel={t(`chooser.noMatch.action.${rewardClass}`)}
            onSearch={setSearchText}
            onClose={() => selectCategory(null)}
          />
        }
        onSelect={handleSelect}
      />
    </View>
  )
}
