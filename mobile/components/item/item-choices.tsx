import { MAX_REQUEST_LENGTH } from '@second-steep/domain/limits'
import type { MenuEntry } from '@second-steep/domain/menu-index'
import { countCodePoints } from '@second-steep/domain/text'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/ui/text-field'
import type { ItemFormState } from '@/hooks/item/use-item-form'

import { ItemRewardChoice } from './item-reward-choice'
import { OptionGroup } from './option-group'

interface Props {
  entry: MenuEntry
  form: ItemFormState
}

/** The reward toggle, the option groups and the special request. */
export function ItemChoices({ entry, form }: Props) {
  const { t } = useTranslation('item')
  return (
    <>
      {entry.available && (
        <ItemRewardChoice
          offer={form.rewardOffer}
          isReward={form.isReward}
          onChange={form.setIsReward}
        />
      )}
      {entry.groups.map((group) => (
        <OptionGroup
          key={group.id}
          group={group}
          optionIds={form.optionIds}
          onChange={form.setOptionIds}
        />
      ))}
      {entry.available && (
        <TextField
          multiline
          label={t('request.label')}
          placeholder={t('request.placeholder')}
          note={t('request.counter', {
            length: countCodePoints(form.request.trim()),
            max: MAX_REQUEST_LENGTH,
          })}
          value={form.request}
          onChangeText={form.setRequest}
          error={form.requestError}
        />
      )}
    </>
  )
}
