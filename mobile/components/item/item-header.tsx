import { cx } from 'class-variance-authority'
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BackButton } from '@/components/navigation/back-button'
import { AppText } from '@/components/ui/app-text'
import { usePalette } from '@/hooks/use-palette'
import { useScreenInsets } from '@/hooks/use-screen-insets'

const styles = StyleSheet.create({
  floating: { pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
})

/** Keeps the status bar readable over any picture. */
function StatusBarScrim() {
  const { top: height } = useSafeAreaInsets()
  const { card } = usePalette()
  return (
    <LinearGradient
      colors={[`${card}B3`, `${card}00`]}
      style={[styles.scrim, { height }]}
    />
  )
}

interface Props {
  title: string
  /** False while the picture is behind the header. */
  isOpaque: boolean
}

export function ItemHeader({ title, isOpaque }: Props) {
  const insets = useScreenInsets()
  return (
    <View
      className={cx(
        'absolute inset-x-0 top-0 z-10 border-b px-4 pb-2',
        isOpaque ? 'border-line bg-card' : 'border-transparent bg-transparent',
      )}
      style={isOpaque ? null : styles.floating}
    >
      {!isOpaque && <StatusBarScrim />}
      <View
        className={cx(
          'flex-row items-center gap-2',
          isOpaque ? 'self-stretch' : 'self-start',
        )}
        style={{ marginTop: insets.top }}
      >
        <BackButton />
        {isOpaque && (
          <AppText
            aria-hidden
            size="header"
            weight="bold"
            numberOfLines={1}
            className="mr-[52px] flex-1 text-center"
          >
            {title}
          </AppText>
        )}
      </View>
    </View>
  )
}
