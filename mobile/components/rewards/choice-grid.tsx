import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet'
import type { RewardChoice } from '@second-steep/domain/reward-choices'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react'
import { View } from 'react-native'

import { SectionHead } from '@/components/ui/section-head'
import { GAP, GUTTER } from '@/constants/layout'
import { useIsSheetExpanded } from '@/hooks/use-is-sheet-expanded'
import { useScreenInsets } from '@/hooks/use-screen-insets'

import { ChoiceTile } from './choice-tile'

const COLUMN_COUNT = 2

/** A string is a heading that spans the columns. */
export type GridCell = RewardChoice | string

interface Props extends Omit<ComponentProps<typeof ChoiceTile>, 'choice'> {
  cells: GridCell[]
  emptyState: ReactElement
  /** The item to scroll into view. */
  initialItemId: string | null
}

export function ChoiceGrid({
  cells,
  emptyState,
  initialItemId,
  ...tileProps
}: Props) {
  const insets = useScreenInsets()
  const SheetScrollView = useBottomSheetScrollableCreator()
  const listRef = useRef<FlashListRef<GridCell>>(null)
  // Fixed at mount, so that pressing a tile does not scroll the visible grid.
  const [targetItemId] = useState(initialItemId)
  const [isLoaded, setIsLoaded] = useState(false)
  // The sheet holds its list at offset 0 until it is expanded.
  const canScroll = useIsSheetExpanded() && isLoaded
  const initialIndex = cells.findIndex(
    (cell) => typeof cell !== 'string' && cell.entry.id === targetItemId,
  )

  useEffect(() => {
    if (!canScroll || initialIndex < COLUMN_COUNT) return
    void listRef.current?.scrollToIndex({
      index: initialIndex,
      viewPosition: 0.5,
    })
  }, [canScroll, initialIndex])

  return (
    <FlashList
      ref={listRef}
      onLoad={() => setIsLoaded(true)}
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
