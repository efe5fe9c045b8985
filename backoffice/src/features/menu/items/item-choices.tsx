import type {
  StaffItem,
  StaffModifierGroup,
} from '@second-steep/domain/contracts/staff/catalog'
import { useWatch } from 'react-hook-form'

import { ChoiceList } from '../../../components/choice-list'
import { useShell } from '../../../shell/shell-context'
import { ALLERGEN_NAMES, DIET_NAMES, REWARD_CLASS_NAMES } from '../menu-labels'
import type { ItemForm } from './item-form'

interface ItemChoicesProps {
  form: ItemForm
  groups: StaffModifierGroup[]
  item: StaffItem | undefined
}

export function ItemChoices({
  form: { control, register },
  groups,
  item,
}: ItemChoicesProps) {
  const { locations } = useShell()
  const isServed = useWatch({ control, name: 'locationIds' }).length > 0
  // An archived group stays attached, so that restoring it needs no item edits.
  const groupChoices = groups
    .filter(
      ({ id, isArchived }) =>
        !isArchived || item?.modifierGroupIds.includes(id),
    )
    .map(({ id, name, isArchived }) => ({
      id,
      name: isArchived ? `${name} (archived)` : name,
    }))

  return (
    <>
      <div className="flex flex-wrap gap-x-8 gap-y-4">
        <ChoiceList
          label="Served at"
          hint={isServed ? undefined : "Customers won't see this item."}
          choices={locations}
          registration={register('locationIds')}
        />
        <ChoiceList
          label="Reward"
          type="radio"
          choices={REWARD_CLASS_NAMES}
          registration={register('rewardClass')}
        />
      </div>
      <ChoiceList
        label="Option groups"
        hint={
          groupChoices.length > 0
            ? undefined
            : 'Add groups such as milks or sauces under Options.'
        }
        choices={groupChoices}
        registration={register('modifierGroupIds')}
      />
      <ChoiceList
        label="Allergens"
        hint="What the item always contains. Each option lists its own."
        choices={ALLERGEN_NAMES}
        registration={register('allergens')}
      />
      <ChoiceList
        label="Diets"
        hint="As served with the default options."
        choices={DIET_NAMES}
        registration={register('diets')}
      />
    </>
  )
}
