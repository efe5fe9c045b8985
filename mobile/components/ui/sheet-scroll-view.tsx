import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet'
import { type PropsWithChildren, useEffect, useRef } from 'react'
import { Keyboard } from 'react-native'

/** Keeps the end of a sheet, where its field and button are, above the keyboard. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null)

  // The keyboard shortens a tall sheet, and the library does not scroll it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    )
    return () => subscription.remove()
  }, [])

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      {children}
    </BottomSheetScrollView>
  )
}
