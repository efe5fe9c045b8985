import type { StaffItem } from '@second-steep/domain/contracts/staff/catalog'
import type { MenuEntry } from '@second-steep/domain/menu-index'
import { formatCents } from '@second-steep/domain/money'
import { hasExhaustedRequiredGroup } from '@second-steep/domain/options'

import { AvailabilitySwitch } from '../availability-switch'
import { ItemPicture } from '../item-picture'
import { RecordActions } from '../record-actions'

interface ItemRowProps {
  item: StaffItem
  /** The item as customers see it; undefined where it is not served. */
  entry: MenuEntry | undefined
  siblings: StaffItem[]
  locationId: string
  onEdit: (id: string) => void
}

export function ItemRow({
  item,
  entry,
  siblings,
  locationId,
  onEdit,
}: ItemRowProps) {
  const exhaustedGroup = entry?.groups.find((group) =>
    hasExhaustedRequiredGroup([group]),
  )
  return (
    <li className="flex items-center gap-4 py-2.5">
      <ItemPicture item={item} isGreyed={!entry?.available} />
      <div className="min-w-0 flex-1">
        <p className="break-words font-semibold">{item.name}</p>
        {exhaustedGroup ? (
          <p className="text-sm text-danger">
            Shown as sold out: no {exhaustedGroup.name} option is left
          </p>
        ) : (
          <p className="truncate text-sm text-muted">{item.description}</p>
        )}
      </div>
      <span className="font-semibold text-accent-ink">
        {formatCents(item.priceCents)}
      </span>
      {entry ? (
        <AvailabilitySwitch
          key={locationId}
          collection="items"
          record={item}
          locationId={locationId}
        />
      ) : (
        <span className="w-32 shrink-0 text-right text-sm text-muted">
          Not served here
        </span>
      )}
      <RecordActions
        collection="items"
        record={item}
        siblings={siblings}
        onEdit={onEdit}
      />
    </li>
  )
}
