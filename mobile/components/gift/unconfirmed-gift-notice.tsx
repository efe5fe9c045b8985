import type { GiftRequest } from '@second-steep/domain/contracts/gift'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'
import { usePhoneFormatter } from '@/hooks/use-phone-formatter'
import { useGiftStore } from '@/stores/gift.store'

export function UnconfirmedGiftNotice({
  onRetry,
}: {
  onRetry(request: GiftRequest): void
}) {
  const { t } = useTranslation(['gift', 'common'])
  const formatPhone = usePhoneFormatter()
  const { attempt, setAttempt } = useGiftStore()
  if (!attempt) return null

  const { request } = attempt
  return (
    <Notice
      title={t('unconfirmed.title')}
      message={t('unconfirmed.message', {
        count: request.amount,
        phone: formatPhone(request.toPhone),
      })}
    >
      <View className="-mb-2 flex-row gap-5">
        <TextButton
          label={t('common:retry')}
          onPress={() => onRetry(request)}
        />
        <TextButton
          label={t('common:dismiss')}
          tone="muted"
          onPress={() => setAttempt(null)}
        />
      </View>
    </Notice>
  )
}
