import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useState,
} from 'react'
import { Platform, TextInput, View } from 'react-native'

import { useDismissKey } from '@/hooks/use-dismiss-key'
import { useScreenInsets } from '@/hooks/use-screen-insets'

import { ModalSheetHeader } from './modal-sheet-header'
import { SheetPresenter } from './sheet-presenter'
import { SheetScrollView } from './sheet-scroll-view'
import { type BaseInputProps, TextInputContext } from './text-input-context'

// In a browser, BottomSheetTextInput throws on blur.
const SHEET_INPUT = {
  Input:
    Platform.OS === 'web'
      ? TextInput
      : (BottomSheetTextInput as ComponentType<BaseInputProps>),
}

interface Props extends PropsWithChildren {
  isOpen: boolean
  onClose(): void
  title: string
  subtitle?: ReactNode
  /** `children` then fill the sheet, and pad and scroll themselves. */
  isFullHeight?: boolean
}

/**
 * `children` mount on every opening and render through a portal. Keep the
 * state of a text input inside them: state held outside drops keystrokes.
 */
export function ModalSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  isFullHeight = false,
  children,
}: Props) {
  const insets = useScreenInsets()
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed')
  useDismissKey(isOpen, onClose)

  // A sheet that is reopened while closing finishes closing first.
  if (isOpen && phase === 'closed') setPhase('open')
  if (!isOpen && phase === 'open') setPhase('closing')
  if (phase === 'closed') return null

  function handleDismissed() {
    if (phase === 'open') onClose()
    setPhase('closed')
  }

  const dialog = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className={isFullHeight ? 'flex-1' : undefined}
    >
      <ModalSheetHeader title={title} subtitle={subtitle} onClose={onClose} />
      <TextInputContext value={SHEET_INPUT}>
        {isFullHeight ? (
          children
        ) : (
          <View
            className="gap-3 px-4"
            style={{ paddingBottom: insets.bottom + 4 }}
          >
            {children}
          </View>
        )}
      </TextInputContext>
    </View>
  )

  return (
    <SheetPresenter
      isOpen={phase === 'open'}
      isFullHeight={isFullHeight}
      onDismissed={handleDismissed}
    >
      {isFullHeight ? dialog : <SheetScrollView>{dialog}</SheetScrollView>}
    </SheetPresenter>
  )
}
