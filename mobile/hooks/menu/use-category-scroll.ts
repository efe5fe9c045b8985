import type { SectionRow } from '@second-steep/domain/menu-sections'
import type { FlashListRef } from '@shopify/flash-list'
import { useRef, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

/** A section becomes current once its head is this close to the top edge. */
const HEAD_THRESHOLD = 48

function getRowOffset(list: FlashListRef<SectionRow> | null, index: number) {
  const layout = list?.getLayout(index)
  return list && layout ? layout.y + list.getFirstItemOffset() : 0
}

/** Keeps the selected category and the list's scroll position in sync. */
export function useCategoryScroll(rows: SectionRow[], categories: string[]) {
  const listRef = useRef<FlashListRef<SectionRow>>(null)
  const jumpRef = useRef<{ category: string; isRunning: boolean }>(null)
  const [selectedCategory, setSelectedCategory] = useState<string>()

  const getHeadOffset = (category: string) =>
    getRowOffset(listRef.current, rows.indexOf(category))

  function findCurrentCategory(scroll: NativeScrollEvent) {
    const offset = scroll.contentOffset.y
    const maxOffset =
      scroll.contentSize.height - scroll.layoutMeasurement.height
    // The last sections can be too short for their heads to reach the top.
    if (offset > 0 && offset >= maxOffset - 1) {
      const target = categories.find(
        (category) => category === jumpRef.current?.category,
      )
      return target && getHeadOffset(target) >= offset - 1
        ? target
        : categories.at(-1)
    }
    return categories.findLast(
      (category) => getHeadOffset(category) <= offset + HEAD_THRESHOLD,
    )
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    if (jumpRef.current?.isRunning) return
    setSelectedCategory(findCurrentCategory(event.nativeEvent))
  }

  async function jumpToCategory(category: string) {
    const index = rows.indexOf(category)
    if (index === -1) return
    const jump = { category, isRunning: true }
    jumpRef.current = jump
    setSelectedCategory(category)
    await listRef.current?.scrollToIndex({ index, animated: true })
    jump.isRunning = false
    if (jumpRef.current !== jump) return
    // scrollToIndex ignores the bottom padding, so it stops short near the end.
    listRef.current?.scrollToOffset({
      offset: getRowOffset(listRef.current, index),
      animated: true,
    })
  }

  return {
    listRef,
    currentCategory:
      categories.find((category) => category === selectedCategory) ??
      categories[0],
    handleScroll,
    jumpToCategory,
  }
}
