import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet'
import { type PropsWithChildren, useEffect, useRef } from 'react'
import { Keyboard, View } from 'react-native'

import { SPRINGS } from '@/constants/motion'
import { useScreenInsets } from '@/hooks/use-screen-insets'
import { registerOpenSheet } from '@/stores/open-sheets.store'

const FULL_HEIGHT_SNAP_POINTS = ['96%']

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
    />
  )
}

// The library's default background announces itself as a slider.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View className="rounded-t-feature bg-card" style={style} />
}

interface Props extends PropsWithChildren {
  isOpen: boolean
  isFullHeight: boolean
  /** Called when the sheet has left the screen, for any reason. */
  onDismissed(): void
}

/** Drives the library's imperative modal from `isOpen`. */
export function SheetPresenter({
  isOpen,
  isFullHeight,
  onDismissed,
  children,
}: Props) {
  const modalRef = useRef<BottomSheetModal>(null)
  const insets = useScreenInsets()

  // While dismissing, the library keeps the onDismiss of its last open render.
  const onDismissedRef = useRef(onDismissed)
  useEffect(() => {
    onDismissedRef.current = onDismissed
  })

  useEffect(() => {
    Keyboard.dismiss()
    if (isOpen) modalRef.current?.present()
    else modalRef.current?.dismiss()
  }, [isOpen])

  useEffect(() => {
    if (isOpen) return registerOpenSheet()
  }, [isOpen])

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={SPRINGS.sheet}
      // The overdrag padding lets a focused field scroll the header away.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      stackBehavior="push"
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      onDismiss={() => onDismissedRef.current()}
    >
      {children}
    </BottomSheetModal>
  )
}
