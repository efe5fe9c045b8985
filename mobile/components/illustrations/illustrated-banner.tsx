import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useIsCompact } from '@/hooks/use-is-compact'

import { Illustration, type SceneName } from './illustration'

interface Props {
  scene: SceneName
  title: string
  message: string
}

/** A short banner, which leaves room for a form above the keyboard. */
export function IllustratedBanner({ scene, title, message }: Props) {
  const isCompact = useIsCompact()
  return (
    <View className="flex-row items-center gap-1 rounded-feature bg-matcha py-4 pl-4 pr-2">
      <View className="flex-1 gap-1">
        <AppText
          role="heading"
          size={isCompact ? 'section' : 'heading'}
          weight="bold"
          tone="on-matcha"
        >
          {title}
        </AppText>
        <AppText size="secondary" tone="on-matcha-muted">
          {message}
        </AppText>
      </View>
      <Illustration scene={scene} width={isCompact ? 104 : 150} />
    </View>
  )
}

/** A tall banner, which fills the screen's spare height. */
export function IllustratedHero({ scene, title, message }: Props) {
  const isCompact = useIsCompact()
  useAnnouncement(title)
  return (
    <View className="grow items-center justify-center gap-1.5 rounded-feature bg-matcha p-5">
      <Illustration scene={scene} width={isCompact ? 200 : 288} />
      <AppText
        role="heading"
        size="title"
        weight="bold"
        tone="on-matcha"
        className="mt-2 text-center"
      >
        {title}
      </AppText>
      <AppText size="row" tone="on-matcha-muted" className="text-center">
        {message}
      </AppText>
    </View>
  )
}
