import { REFERRAL_BONUS_COINS } from '@second-steep/domain/limits'
import { useTranslation } from 'react-i18next'

import { IllustratedHero } from '@/components/illustrations/illustrated-banner'
import { StackScreen } from '@/components/layout/stack-screen'
import { Notice } from '@/components/ui/notice'
import { PillButton } from '@/components/ui/pill-button'

interface Props {
  isApplied: boolean
  onContinue(): void
}

export function InviteResultStep({ isApplied, onContinue }: Props) {
  const { t } = useTranslation(['auth', 'common'])
  return (
    <StackScreen
      title={t('common:appName')}
      footer={<PillButton label={t('continue')} onPress={onContinue} />}
    >
      {isApplied ? (
        <IllustratedHero
          scene="friends"
          title={t('invite.appliedTitle')}
          message={t('invite.appliedMessage', { coins: REFERRAL_BONUS_COINS })}
        />
      ) : (
        <>
          <Notice
            title={t('invite.notAppliedNotice')}
            message={t('invite.notAppliedReason')}
          />
          <IllustratedHero
            scene="teacup"
            title={t('invite.notAppliedTitle')}
            message={t('invite.notAppliedMessage')}
          />
        </>
      )}
    </StackScreen>
  )
}
