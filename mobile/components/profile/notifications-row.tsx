import type { User } from '@second-steep/domain/contracts/user'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { toApiProblem } from '@/api/problem'
import { FieldError } from '@/components/ui/field-error'
import { IconTile } from '@/components/ui/icon-tile'
import { Notice } from '@/components/ui/notice'
import { SwitchRow } from '@/components/ui/switch-row'
import { TextButton } from '@/components/ui/text-button'
import { useUpdateMember } from '@/hooks/member/use-member'
import { usePushPermission } from '@/hooks/sync/use-push-permission'
import { useServices } from '@/hooks/use-services'

export function NotificationsRow({ member }: { member: User }) {
  const { t } = useTranslation('profile')
  const { linkOpener } = useServices()
  const { permission, requestPermission } = usePushPermission()
  const update = useUpdateMember()
  const isEnabled = update.isPending
    ? update.variables.notificationsEnabled === true
    : member.notificationsEnabled

  function setNotificationsEnabled(notificationsEnabled: boolean) {
    update.mutate({ notificationsEnabled })
    if (permission === 'undetermined') requestPermission()
    if (permission === 'denied') void linkOpener.openSystemSettings()
  }

  return (
    <>
      <View className="min-h-12 flex-row items-center gap-3">
        <IconTile icon="notifications-outline" />
        <View className="flex-1">
          <SwitchRow
            label={t('notifications.label')}
            detail={t('notifications.detail')}
            isOn={isEnabled && permission === 'granted'}
            onChange={setNotificationsEnabled}
          />
        </View>
      </View>
      {update.isError && (
        <FieldError message={toApiProblem(update.error).message} />
      )}
      {permission === 'denied' && (
        <Notice icon="notifications-off" title={t('notifications.denied')}>
          <TextButton
            label={t('notifications.openSettings')}
            onPress={() => linkOpener.openSystemSettings()}
            className="-my-2.5 self-start"
          />
        </Notice>
      )}
    </>
  )
}
