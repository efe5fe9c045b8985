import { REFERRAL_BONUS_COINS } from '@second-steep/domain/limits'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { IllustratedHero } from '@/components/illustrations/illustrated-banner'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { Tag } from '@/components/ui/tag'
import { usePreferencesStore } from '@/stores/preferences.store'

import { InviteCodeRow } from './invite-code-row'

/** Stores `inviteCode` for sign-up; it is null when the link is malformed. */
export function GuestInvitation({ inviteCode }: { inviteCode: string | null }) {
  const { t } = useTranslation('invite')

  useEffect(() => {
    if (inviteCode) usePreferencesStore.getState().setInviteCode(inviteCode)
  }, [inviteCode])

  return (
    <>
      <IllustratedHero
        scene="friends"
        title={t('join.headline')}
        message={t('join.message', { coins: REFERRAL_BONUS_COINS })}
      />
      {inviteCode ? (
        <Panel>
          <InviteCodeRow label={t('join.code')} code={inviteCode}>
            <Tag variant="success" label={t('join.saved')} />
          </InviteCodeRow>
        </Panel>
      ) : (
        <Notice
          variant="danger"
          title={t('join.malformedTitle')}
          message={t('join.malformedMessage')}
        />
      )}
    </>
  )
}
