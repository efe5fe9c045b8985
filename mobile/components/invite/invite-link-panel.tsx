import type { ReferralSummary } from '@second-steep/domain/contracts/referral'
import { setStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { useAnnouncement } from '@/hooks/use-announcement'
import { playTapHaptic } from '@/lib/feedback'

import { InviteCodeRow } from './invite-code-row'

export function InviteLinkPanel({ code, link }: ReferralSummary) {
  const { t } = useTranslation('invite')
  const [isCopied, setIsCopied] = useState(false)
  useAnnouncement(isCopied ? t('copied') : undefined)

  async function copyLink() {
    playTapHaptic()
    setIsCopied(await setStringAsync(link))
  }

  return (
    <Panel className="gap-3">
      <InviteCodeRow label={t('code')} code={code}>
        <PillButton
          size="small"
          variant="secondary"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'copied' : 'copy')}
          onPress={copyLink}
        />
      </InviteCodeRow>
      <View className="rounded-field bg-fill px-3 py-2.5">
        <AppText selectable size="secondary" tone="muted">
          {link}
        </AppText>
      </View>
    </Panel>
  )
}
