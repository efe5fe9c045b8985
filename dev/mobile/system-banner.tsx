import { useEffect } from 'react'
import { View } from 'react-native'
import { create } from 'zustand'

import { AppText } from '@/components/ui/app-text'
import type { IconName } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { RoundButton } from '@/components/ui/round-button'
import { Tappable } from '@/components/ui/tappable'
import { useScreenInsets } from '@/hooks/use-screen-insets'

const DEFAULT_DURATION_MS = 6000
const SHADOW_STYLE = { boxShadow: '0 8px 28px rgba(0, 0, 0, 0.25)' }

interface Banner {
  icon: IconName
  title: string
  body: string
  durationMs?: number
  onPress?(): void
}

const useBanner = create<Banner | null>(() => null)

export function showSystemBanner(banner: Banner) {
  useBanner.setState(banner, true)
}

export function hideSystemBanner() {
  useBanner.setState(null, true)
}

/** Draws what the phone's system would: an incoming text or a push. */
export function SystemBanner() {
  const banner = useBanner()
  const insets = useScreenInsets()

  useEffect(() => {
    if (!banner) return
    const timer = setTimeout(
      hideSystemBanner,
      banner.durationMs ?? DEFAULT_DURATION_MS,
    )
    return () => clearTimeout(timer)
  }, [banner])

  if (!banner) return null
  return (
    <View
      role="region"
      aria-label="Notification"
      className="absolute inset-x-2 z-50 flex-row items-center rounded-feature border border-line bg-card pr-1"
      style={{ ...SHADOW_STYLE, top: insets.top - 4 }}
    >
      <Tappable
        role="button"
        className="flex-1 flex-row items-center gap-3 p-3"
        onPress={() => {
          hideSystemBanner()
          banner.onPress?.()
        }}
      >
        <IconTile icon={banner.icon} variant="success" />
        <View className="flex-1">
          <AppText weight="semibold">{banner.title}</AppText>
          <AppText numberOfLines={3}>{banner.body}</AppText>
        </View>
      </Tappable>
      <RoundButton
        icon="close"
        background="none"
        label="Hide notification"
        onPress={hideSystemBanner}
      />
    </View>
  )
}
