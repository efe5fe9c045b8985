import type { RewardClass } from '@second-steep/domain/menu-index'
import type { RewardChoice } from '@second-steep/domain/reward-choices'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { SearchField } from '@/components/ui/search-field'
import { useCurrentMenu } from '@/hooks/use-catalog'
import { useMenuSearch } from '@/hooks/use-menu-search'

import { ChoiceGrid, type GridCell } from './choice-grid'
import { NoMatchingChoice } from './no-matching-choice'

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

interface Props {
  rewardClass: RewardClass
  choices: RewardChoice[]
  onChoose(choice: RewardChoice): void
  onCustomise(choice: RewardChoice): void
}

export function ChoiceBrowser({
  rewardClass,
  choices,
  ...tileHandlers
}: Props) {
  const { t } = useTranslation('rewards')
  const [searchText, setSearchText] = useState('')
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null)
  const entries = useMemo(() => choices.map(({ entry }) => entry), [choices])
  const { query, results } = useMenuSearch(entries, searchText)
  const categories = (useCurrentMenu().menu?.categories ?? []).filter(
    (category) => entries.some((entry) => entry.category === category),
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
        emptyState={
          <NoMatchingChoice
            rewardClass={rewardClass}
            entries={entries}
            query={query}
            onSearch={setSearchText}
            onReset={() => selectCategory(null)}
          />
        }
        {...tileHandlers}
      />
    </View>
  )
}
