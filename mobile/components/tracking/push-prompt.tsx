import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { IconTile } from '@/components/ui/icon-tile'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { useMember } from '@/hooks/member/use-member'
import { usePushPermission } from '@/hooks/sync/use-push-permission'

/** Explains the system's permission prompt, until the user has answered it. */
export function PushPrompt() {
  const { t } = useTranslation('tracking')
  const { permission, requestPermission } = usePushPermission()
  const { data: user } = useMember()
  if (permission !== 'undetermined' || !user?.notificationsEnabled) return null
  return (
    <Panel className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="notifications-outline" />
        <View className="flex-1 gap-0.5">
          <AppText size="row" weight="semibold">
            {t('push.title')}
          </AppText>
          <AppText size="secondary" tone="muted">
            {t('push.message')}
          </AppText>
        </View>
      </View>
      <PillButton
        size="small"
        label={t('push.action')}
        onPress={requestPermission}
      />
    </Panel>
  )
}
