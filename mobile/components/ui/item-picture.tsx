import { cx } from 'class-variance-authority'
import { Image } from 'expo-image'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { resolveApiUrl } from '@/api/client'

import { Icon } from './icon'

// iOS ignores the grayscale filter, so opacity marks the state there.
const GREYED_STYLE = { opacity: 0.55, filter: 'grayscale(1)' }

interface Props {
  url: string | null
  /** A smaller, already cached picture that shows while `url` loads. */
  previewUrl?: string | null
  placeholderColor?: string | null
  isGreyed?: boolean
  /** Sets the size and the corner radius. */
  className: string
}

export const ItemPicture = memo(function ItemPicture({
  url,
  previewUrl,
  placeholderColor,
  isGreyed = false,
  className,
}: Props) {
  return (
    <View
      aria-hidden
      className={cx(
        'items-center justify-center overflow-hidden bg-fill',
        className,
      )}
      style={{
        ...(placeholderColor && { backgroundColor: placeholderColor }),
        ...(isGreyed && GREYED_STYLE),
      }}
    >
      {url ? (
        <Image
          accessibilityLabel=""
          source={resolveApiUrl(url)}
          placeholder={previewUrl ? { uri: resolveApiUrl(previewUrl) } : null}
          placeholderContentFit="cover"
          recyclingKey={url}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="cafe-outline" size={26} tone="muted" />
      )}
    </View>
  )
})
