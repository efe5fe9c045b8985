import { type PropsWithChildren, type ReactNode, useState } from 'react'
import { type ScrollViewProps, View } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'

import { GAP } from '@/constants/layout'
import { useScreenInsets } from '@/hooks/use-screen-insets'

/** Keeps a focused field's error message visible above the keyboard. */
const FIELD_CLEARANCE = 56

export interface ScreenBodyProps
  extends PropsWithChildren, Pick<ScrollViewProps, 'onScroll'> {
  /** Stays on screen, above the home bar or the keyboard. */
  footer?: ReactNode
}

/** Scrolling content that stays clear of the home bar and the keyboard. */
export function ScreenBody({ footer, onScroll, children }: ScreenBodyProps) {
  const insets = useScreenInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <>
      <KeyboardAwareScrollView
        onScroll={onScroll}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: footer ? 0 : insets.bottom,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom - GAP }}>
          <View
            className="gap-2 border-t border-line bg-card px-4 pt-3"
            style={{ paddingBottom: insets.bottom }}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}
