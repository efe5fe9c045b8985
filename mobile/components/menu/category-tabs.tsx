import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScrollView } from 'react-native-gesture-handler'

import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'

/** Leaves part of the previous tab visible beside the selected one. */
const LEADING_SPACE = 72

interface Props {
  categories: string[]
  selectedCategory: string | undefined
  onSelect(category: string): void
}

export function CategoryTabs({
  categories,
  selectedCategory,
  onSelect,
}: Props) {
  const { t } = useTranslation('menu')
  const rowRef = useRef<ScrollView>(null)
  const tabOffsetsRef = useRef(new Map<string | undefined, number>())

  useEffect(() => {
    const tabOffset = tabOffsetsRef.current.get(selectedCategory) ?? 0
    rowRef.current?.scrollTo({ x: Math.max(0, tabOffset - LEADING_SPACE) })
  }, [selectedCategory])

  return (
    <ChipRow ref={rowRef} label={t('categories')}>
      {categories.map((category) => (
        <Chip
          key={category}
          label={category}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
          onLayout={({ nativeEvent }) =>
            tabOffsetsRef.current.set(category, nativeEvent.layout.x)
          }
        />
      ))}
    </ChipRow>
  )
}
