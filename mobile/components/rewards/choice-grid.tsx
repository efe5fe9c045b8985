import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet'
import type { RewardChoice } from '@second-steep/domain/reward-choices'
import { FlashList } from '@shopify/flash-list'
import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'

import { SectionHead } from '@/components/ui/section-head'
import { GAP, GUTTER } from '@/constants/layout'
import { useScreenInsets } from '@/hooks/use-screen-insets'

import { ChoiceTile } from './choice-tile'

const COLUMN_COUNT = 2

/** A string is a heading that spans the columns. */
export type GridCell = RewardChoice | string

interface Props extends Omit<ComponentProps<typeof ChoiceTile>, 'choice'> {
  cells: GridCell[]
  emptyState: ReactElement
}

export function ChoiceGrid({ cells, emptyState, ...tileProps }: Props) {
  const insets = useScreenInsets()
  const SheetScrollView = useBottomSheetScrollableCreator()
  return (
    <FlashList
      data={cells}
      numColumns={COLUMN_COUNT}
      renderScrollComponent={SheetScrollView}
      keyExtractor={(cell) => (typeof cell === 'string' ? cell : cell.entry.id)}
      getItemType={(cell) => (typeof cell === 'string' ? 'heading' : 'tile')}
      overrideItemLayout={(layout, cell) => {
        layout.span = typeof cell === 'string' ? COLUMN_COUNT : 1
      }}
      renderItem={({ item: cell }) =>
        typeof cell === 'string' ? (
          <View className="px-1.5">
            <SectionHead title={cell} />
          </View>
        ) : (
          <ChoiceTile choice={cell} {...tileProps} />
        )
      }
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: GUTTER - GAP / 2,
        paddingBottom: insets.bottom,
      }}
    />
  )
}
