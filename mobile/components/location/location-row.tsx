import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/app-text'
import { ChoiceRow } from '@/components/ui/choice-row'
import { Tag } from '@/components/ui/tag'
import { useIsOnline } from '@/hooks/use-is-online'
import { describeDayHours } from '@/lib/text/describe-hours'

const STATUS_VARIANTS = {
  open: 'success',
  paused: 'neutral',
  closed: 'neutral',
} as const

function getStatus({ isOpen, accepting }: CafeLocation) {
  if (!isOpen) return 'closed'
  return accepting ? 'open' : 'paused'
}

interface Props {
  location: CafeLocation
  isChecked: boolean
  onPress(): void
}

export function LocationRow({ location, ...choiceProps }: Props) {
  const { t } = useTranslation('location')
  // A cached status and weekday can be days old, so they are hidden offline.
  const isOnline = useIsOnline()
  const status = getStatus(location)
  const hours = describeDayHours(location.hours, location.localDay).join(', ')
  return (
    <ChoiceRow
      label={location.name}
      detail={location.address}
      trailing={
        isOnline && (
          <Tag
            label={t(`status.${status}`)}
            variant={STATUS_VARIANTS[status]}
          />
        )
      }
      {...choiceProps}
    >
      {isOnline && (
        <AppText size="secondary" tone="muted">
          {t('hours.today', { hours })}
        </AppText>
      )}
    </ChoiceRow>
  )
}
