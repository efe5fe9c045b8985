import { type Diet, DIETS } from '@second-steep/domain/menu-attributes'
import { cx } from 'class-variance-authority'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ChoiceRow } from '@/components/ui/choice-row'
import { Icon } from '@/components/ui/icon'
import { ModalSheet } from '@/components/ui/modal-sheet'
import { PillButton } from '@/components/ui/pill-button'
import { Tappable } from '@/components/ui/tappable'

interface Props {
  diets: Diet[]
  matchCount: number
  onChange(diets: Diet[]): void
}

export function DietFilterButton({ diets, matchCount, onChange }: Props) {
  const { t } = useTranslation('menu')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const closeSheet = () => setIsSheetOpen(false)
  const isFiltering = diets.length > 0

  function toggleDiet(diet: Diet) {
    onChange(
      diets.includes(diet)
        ? diets.filter((other) => other !== diet)
        : [...diets, diet],
    )
  }

  return (
    <>
      <Tappable
        role="button"
        aria-label={t('filter.title')}
        onPress={() => setIsSheetOpen(true)}
        className={cx(
          'h-12 w-12 items-center justify-center rounded-field',
          isFiltering ? 'bg-accent' : 'bg-card',
        )}
      >
        <Icon
          name="options-outline"
          size={22}
          tone={isFiltering ? 'on-accent' : 'ink'}
        />
      </Tappable>
      <ModalSheet
        title={t('filter.title')}
        isOpen={isSheetOpen}
        onClose={closeSheet}
      >
        <AppText tone="muted">{t('filter.hint')}</AppText>
        <View className="gap-2">
          {DIETS.map((diet) => (
            <ChoiceRow
              key={diet}
              role="checkbox"
              label={t(`diet.${diet}`)}
              isChecked={diets.includes(diet)}
              onPress={() => toggleDiet(diet)}
            />
          ))}
        </View>
        <PillButton
          label={t('filter.show', { count: matchCount })}
          isDisabled={matchCount === 0}
          onPress={closeSheet}
          className="mt-1"
        />
      </ModalSheet>
    </>
  )
}
