import type {
  ModifierGroup,
  ModifierOption,
} from '@second-steep/domain/contracts/menu'
import { formatCents } from '@second-steep/domain/money'
import {
  getSelectionLimit,
  isGroupFull,
  toggleOption,
} from '@second-steep/domain/options'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ChoiceRow } from '@/components/ui/choice-row'
import { Tag } from '@/components/ui/tag'
import { describeAllergens } from '@/lib/text/describe-allergens'

function OptionPrice({ option }: { option: ModifierOption }) {
  const { t } = useTranslation()
  if (!option.available) return <Tag label={t('soldOut')} />
  if (option.priceDeltaCents === 0) return null
  return <AppText tone="muted">+{formatCents(option.priceDeltaCents)}</AppText>
}

interface Props {
  group: ModifierGroup
  /** The selected options of every group of the item. */
  optionIds: string[]
  onChange(optionIds: string[]): void
}

export const OptionGroup = memo(function OptionGroup({
  group,
  optionIds,
  onChange,
}: Props) {
  const { t } = useTranslation('item')
  const isFull = isGroupFull(group, optionIds)
  const optionalRule = t(isFull ? 'group.full' : 'group.optional', {
    limit: getSelectionLimit(group),
  })

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" size="input" weight="bold" className="shrink">
          {group.name}
        </AppText>
        <AppText size="secondary" tone="muted">
          {group.required ? t('group.required') : optionalRule}
        </AppText>
      </View>
      <View
        role={group.required ? 'radiogroup' : 'group'}
        aria-label={group.name}
        className="gap-2"
      >
        {group.options.map((option) => {
          const isChecked = optionIds.includes(option.id)
          return (
            <ChoiceRow
              key={option.id}
              role={group.required ? 'radio' : 'checkbox'}
              label={option.name}
              detail={describeAllergens(option.allergens)}
              trailing={<OptionPrice option={option} />}
              isChecked={isChecked}
              isDisabled={!option.available || (isFull && !isChecked)}
              onPress={() =>
                onChange(toggleOption(group, optionIds, option.id))
              }
            />
          )
        })}
      </View>
    </View>
  )
})
