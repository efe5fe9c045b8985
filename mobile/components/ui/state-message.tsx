import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import {
  Illustration,
  type SceneName,
} from '@/components/illustrations/illustration'
import { useIsShortWindow } from '@/hooks/use-is-short-window'

import { AppText } from './app-text'
import { Icon, type IconName } from './icon'

/** A `scene` for a guest or empty state, and an `icon` for a problem. */
type ArtworkProps = { icon: IconName } | { scene: SceneName }

type Props = PropsWithChildren<ArtworkProps> & {
  title: string
  message: string
}

function StateArtwork(props: ArtworkProps) {
  const isShortWindow = useIsShortWindow()
  if ('scene' in props) {
    return (
      <View className="mb-3 rounded-feature bg-matcha px-2.5 py-4">
        <Illustration scene={props.scene} width={isShortWindow ? 120 : 220} />
      </View>
    )
  }
  return (
    <View className="mb-2 h-28 w-28 items-center justify-center rounded-full bg-accent-tint">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-accent">
        <Icon name={props.icon} size={36} tone="on-accent" />
      </View>
    </View>
  )
}

/** An empty, guest or error state. `children` are its actions. */
export function StateMessage({
  title,
  message,
  children,
  ...artworkProps
}: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <StateArtwork {...artworkProps} />
      <AppText
        role="heading"
        size="heading"
        weight="bold"
        className="text-center"
      >
        {title}
      </AppText>
      <AppText size="row" tone="muted" className="w-full max-w-72 text-center">
        {message}
      </AppText>
      <View className="mt-3 min-w-48 max-w-full gap-2">{children}</View>
    </View>
  )
}
