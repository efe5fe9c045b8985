import { cx } from 'class-variance-authority'
import { StyleSheet, View } from 'react-native'

import { BackButton } from '@/components/navigation/back-button'
import { AppText } from '@/components/ui/app-text'
import { useScreenInsets } from '@/hooks/use-screen-insets'

const styles = StyleSheet.create({ floating: { pointerEvents: 'box-none' } })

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
        'absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 border-b px-4 pb-2',
        isOpaque ? 'border-line bg-card' : 'border-transparent bg-transparent',
      )}
      style={[{ paddingTop: insets.top }, !isOpaque && styles.floating]}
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
  )
}
