import { useTranslation } from 'react-i18next'

import { ChoiceRow } from '@/components/ui/choice-row'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'
import type { RewardOffer } from '@/hooks/item/use-item-reward'

interface Props {
  offer: RewardOffer
  isReward: boolean
  onChange(isReward: boolean): void
}

export function ItemRewardChoice({ offer, isReward, onChange }: Props) {
  const { t } = useTranslation('item')
  if (offer.status === 'available') {
    return (
      <ChoiceRow
        role="checkbox"
        label={t('reward.use', { count: offer.reward.costCoins })}
        detail={t('reward.available', { count: offer.remainingCoins })}
        trailing={<CoinGlyph size={28} />}
        isChecked={isReward}
        onPress={() => onChange(!isReward)}
      />
    )
  }
  if (!isReward) return null
  return (
    <Notice title={t(`reward.problem.${offer.status}`)}>
      <TextButton
        label={t('reward.payInstead')}
        onPress={() => onChange(false)}
        className="-my-2 self-start"
      />
    </Notice>
  )
}
