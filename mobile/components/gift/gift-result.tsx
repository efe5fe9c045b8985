import { useNavigation } from '@react-navigation/native'
import type { Gift } from '@second-steep/domain/contracts/gift'
import { useTranslation } from 'react-i18next'

import { IllustratedHero } from '@/components/illustrations/illustrated-banner'
import { StackScreen } from '@/components/layout/stack-screen'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { ValueRow } from '@/components/ui/value-row'
import { useReferralSummary } from '@/hooks/member/use-referral-summary'
import { useShareText } from '@/hooks/use-system-actions'
import {
  describeCounterparty,
  formatGiftExpiry,
} from '@/lib/text/describe-gift'

export function GiftResult({ gift }: { gift: Gift }) {
  const { t } = useTranslation(['gift', 'common'])
  const navigation = useNavigation()
  const shareText = useShareText()
  const link = useReferralSummary().data?.link ?? ''
  const isHeld = gift.status === 'held'
  const shareMessage = isHeld
    ? t('result.shareHeld', {
        count: gift.amount,
        date: formatGiftExpiry(gift),
        link,
      })
    : t('result.shareSent', { count: gift.amount })

  return (
    <StackScreen
      title={t('title')}
      footer={
        <>
          <PillButton
            icon="share-outline"
            label={t('result.share')}
            onPress={() => shareText(shareMessage)}
          />
          <PillButton
            variant="secondary"
            label={t('result.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <IllustratedHero
        scene="gift"
        title={t(`status.${gift.status}`)}
        message={t(isHeld ? 'result.held' : 'result.sent')}
      />
      <Panel className="gap-2">
        <ValueRow label={t('result.to')} value={describeCounterparty(gift)} />
        {isHeld && (
          <ValueRow label={t('result.expiry')} value={formatGiftExpiry(gift)} />
        )}
        <ValueRow
          isTotal
          label={t('result.amount')}
          value={t('common:coins', { count: gift.amount })}
        />
      </Panel>
    </StackScreen>
  )
}
