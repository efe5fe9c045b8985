import type { StaffModifierGroup } from '@second-steep/domain/contracts/staff/catalog'
import { formatCents } from '@second-steep/domain/money'
import type { ReactNode } from 'react'

import { Badge } from '../../../components/badge'
import { Card } from '../../../components/card'
import { formatCount } from '../../../lib/labels'
import { AvailabilitySwitch } from '../availability-switch'
import { formatAllergens } from '../menu-labels'

interface GroupCardProps {
  group: StaffModifierGroup
  itemCount: number
  locationId: string
  actions: ReactNode
}

export function GroupCard({
  group,
  itemCount,
  locationId,
  actions,
}: GroupCardProps) {
  const rule = group.required
    ? 'Required, choose 1'
    : `Optional, up to ${group.maxSelect}`
  return (
    <Card
      title={group.name}
      description={`On ${formatCount(itemCount, 'item')} · ${rule}`}
      actions={actions}
    >
      <ul className="-mb-2 divide-y divide-line border-t border-line">
        {group.options.map((option, index) => (
          <li key={option.id} className="flex items-center gap-3 py-2">
            <div className="min-w-0 flex-1">
              <p className="break-words font-medium">{option.name}</p>
              {option.allergens.length > 0 && (
                <p className="text-[13px] text-muted">
                  {formatAllergens(option.allergens)}
                </p>
              )}
            </div>
            {group.required && index === 0 && <Badge>Default</Badge>}
            {option.priceDeltaCents > 0 && (
              <span className="text-sm font-semibold text-accent-ink">
                +{formatCents(option.priceDeltaCents)}
              </span>
            )}
            <AvailabilitySwitch
              key={locationId}
              collection="options"
              record={option}
              locationId={locationId}
            />
          </li>
        ))}
      </ul>
    </Card>
  )
}
