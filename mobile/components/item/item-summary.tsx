import type { MenuEntry } from '@second-steep/domain/menu-index'
import { formatCents } from '@second-steep/domain/money'
import {
  getDefaultOptionIds,
  listAllergens,
} from '@second-steep/domain/options'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tag } from '@/components/ui/tag'
import type { ItemFormState } from '@/hooks/item/use-item-form'
import { describeAllergens } from '@/lib/text/describe-allergens'
import { joinDetails } from '@/lib/text/describe-order'

interface Props {
  entry: MenuEntry
  form: ItemFormState
}

function ItemPrice({ entry, form }: Props) {
  const { t } = useTranslation('item')
  const price = formatCents(entry.priceCents)
  if (!form.isReward) {
    return (
      <AppText
        size="heading"
        weight="bold"
        tone={entry.available ? 'accent-ink' : 'muted'}
      >
        {price}
      </AppText>
    )
  }
  return (
    <View className="flex-row items-baseline gap-2">
      <AppText size="row" tone="muted" className="line-through">
        {price}
      </AppText>
      <AppText size="heading" weight="bold" tone="success">
        {t('reward.free')}
      </AppText>
    </View>
  )
}

function ItemDiets({ entry, form }: Props) {
  const { t } = useTranslation(['item', 'menu'])
  const dietNames = entry.diets.map((diet) => t(`menu:diet.${diet}`))
  const diets = joinDetails(dietNames)
  const defaultOptionIds = getDefaultOptionIds(entry)
  const isStandard = form.optionIds.every((id) => defaultOptionIds.includes(id))
  // The diets hold only for the defaults, so a customised item is not green.
  const tone = isStandard ? 'success' : 'muted'
  const label = isStandard
    ? t('dietsAsStandard', { diets })
    : t('dietsWhenCustomised', {
        diets: dietNames.join(t('dietSeparator')).toLowerCase(),
      })
  return (
    <View className="flex-row gap-1.5">
      <Icon name="leaf-outline" size={16} tone={tone} />
      <AppText size="secondary" tone={tone} className="flex-1">
        {entry.groups.length > 0 ? label : diets}
      </AppText>
    </View>
  )
}

export function ItemSummary({ entry, form }: Props) {
  const { t } = useTranslation(['item', 'common'])
  const allergens = describeAllergens(listAllergens(entry, form.optionIds))
  const { reward, status } = form.rewardOffer
  // An affordable reward has its own control below the summary.
  const showsRewardTag = entry.available && status !== 'available'
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" size="heading" weight="bold" className="shrink">
          {entry.name}
        </AppText>
        <ItemPrice entry={entry} form={form} />
      </View>
      {entry.description !== '' && (
        <AppText tone="muted">{entry.description}</AppText>
      )}
      {entry.diets.length > 0 && <ItemDiets entry={entry} form={form} />}
      <View className="flex-row flex-wrap gap-1.5">
        {!entry.available && (
          <Tag variant="danger" label={t('common:soldOut')} />
        )}
        {allergens ? <Tag label={allergens} /> : null}
        {reward && showsRewardTag && (
          <Tag
            variant="accent"
            label={t('reward.tag', { count: reward.costCoins })}
          />
        )}
      </View>
    </View>
  )
}
