import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { formatPhone } from '@second-steep/domain/phone'
import { formatTaxPercentage } from '@second-steep/domain/tax-rate'
import { cx } from 'class-variance-authority'
import { IoCreateOutline } from 'react-icons/io5'

import { Badge } from '../../components/badge'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { MODE_NAMES } from '../../lib/labels'
import { useShell } from '../../shell/shell-context'
import { AcceptingSwitch } from './accepting-switch'
import {
  formatClockTime,
  formatDayRanges,
  getDayName,
  WEEK_DAYS,
} from './weekly-hours'

function describeOpeningState({ isOpen, nextChange }: CafeLocation): string {
  if (!nextChange) return isOpen ? 'Always open' : 'Closed all week'
  const dayName =
    nextChange.daysAhead > 0 ? `${getDayName(nextChange.day)} ` : ''
  return `${isOpen ? 'Open' : 'Closed'} until ${dayName}${formatClockTime(nextChange.time)}`
}

function StatusRow({ location }: { location: CafeLocation }) {
  return (
    <div className="flex flex-wrap items-center justify-between gap-x-3 border-y border-line py-1.5">
      {location.accepting ? (
        <Badge tone={location.isOpen ? 'success' : 'neutral'}>
          {describeOpeningState(location)}
        </Badge>
      ) : (
        <Badge tone="danger">Ordering is paused</Badge>
      )}
      <AcceptingSwitch location={location} />
    </div>
  )
}

function HoursTable({
  location: { hours, localDay },
}: {
  location: CafeLocation
}) {
  return (
    <dl aria-label="Opening hours" className="-mx-2.5 text-sm">
      {WEEK_DAYS.map((day) => (
        <div
          key={day}
          aria-current={day === localDay && 'date'}
          className={cx(
            'flex justify-between gap-4 rounded-input px-2.5 py-2',
            day === localDay && 'bg-accent-tint font-semibold',
          )}
        >
          <dt>{getDayName(day)}</dt>
          <dd className="whitespace-pre-line text-right">
            {formatDayRanges(hours, day).join('\n') || 'Closed'}
          </dd>
        </div>
      ))}
    </dl>
  )
}

export function LocationCard({
  location,
  onEdit,
}: {
  location: CafeLocation
  onEdit: () => void
}) {
  const { cafe } = useShell()
  const details = {
    'Ways to order': location.modes.map((mode) => MODE_NAMES[mode]).join(', '),
    Phone: formatPhone(location.phone, cafe.country),
    'Time zone': location.timeZone.replaceAll('_', ' '),
    'Tax rate': formatTaxPercentage(location.taxRate),
  }
  return (
    <Card
      title={location.name}
      description={location.address}
      actions={
        <Button
          variant="secondary"
          icon={IoCreateOutline}
          aria-label={`Edit ${location.name}`}
          onClick={onEdit}
        >
          Edit
        </Button>
      }
    >
      <StatusRow location={location} />
      <dl className="mb-3 grid grid-cols-[3fr_2fr] gap-3 border-b border-line py-4 text-sm">
        {Object.entries(details).map(([label, value]) => (
          <div key={label} className="min-w-0 break-words">
            <dt className="text-[13px] text-muted">{label}</dt>
            <dd className="font-medium">{value}</dd>
          </div>
        ))}
      </dl>
      <HoursTable location={location} />
    </Card>
  )
}
