import { type BagLineDraft, createLineDraft } from '@second-steep/domain/bag'
import type { MenuEntry } from '@second-steep/domain/menu-index'
import { formatCents } from '@second-steep/domain/money'
import { t as translate } from 'i18next'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { PillButton } from '@/components/ui/pill-button'
import { QuantityStepper } from '@/components/ui/quantity-stepper'
import type { ItemFormState } from '@/hooks/item/use-item-form'
import { useIsCompact } from '@/hooks/use-is-compact'
import { joinDetails } from '@/lib/text/describe-order'

function describeBlocker(form: ItemFormState): string | null {
  if (!form.pricing.ok) {
    const { problem } = form.pricing
    return 'groupName' in problem
      ? translate(`item:blocked.${problem.reason}`, {
          groupName: problem.groupName.toLowerCase(),
        })
      : translate('soldOut')
  }
  if (form.isReward && form.rewardOffer.status !== 'available') {
    return translate('item:blocked.reward')
  }
  return form.requestError ? translate('item:blocked.request') : null
}

function RewardCost({
  costCoins,
  extrasCents,
}: {
  costCoins: number
  extrasCents: number
}) {
  const { t } = useTranslation(['item', 'common'])
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <CoinGlyph size={16} />
      <AppText size="secondary" weight="medium" className="shrink">
        {joinDetails([
          t('common:coins', { count: costCoins }),
          extrasCents > 0
            ? t('reward.extras', { price: formatCents(extrasCents) })
            : t('reward.noExtras'),
        ])}
      </AppText>
    </View>
  )
}

interface Props {
  entry: MenuEntry
  form: ItemFormState
  onSave(draft: BagLineDraft): void
}

export function ItemFooter({ entry, form, onSave }: Props) {
  const { t } = useTranslation('item')
  const isCompact = useIsCompact()
  const { pricing, rewardOffer, totalCents } = form
  const blocker = describeBlocker(form)
  const saveLabel = t(form.isEditing ? 'update' : 'add', {
    total: formatCents(totalCents),
  })

  return (
    <>
      {form.isReward && rewardOffer.status === 'available' && (
        <RewardCost
          costCoins={rewardOffer.reward.costCoins}
          extrasCents={totalCents}
        />
      )}
      <View className="flex-row items-center gap-2">
        {entry.available && !form.isReward && (
          <QuantityStepper
            name={entry.name}
            qty={form.qty}
            onChange={form.setQty}
          />
        )}
        <PillButton
          label={blocker ?? saveLabel}
          size={isCompact ? 'small' : 'large'}
          isDisabled={blocker !== null}
          onPress={() => pricing.ok && onSave(createLineDraft(pricing.line))}
          className="flex-1"
        />
      </View>
    </>
  )
}
