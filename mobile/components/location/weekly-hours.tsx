import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { ValueRow } from '@/components/ui/value-row'
import { describeDayHours, formatWeekday } from '@/lib/text/describe-hours'

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0]

export function WeeklyHours({ location }: { location: CafeLocation }) {
  const { t } = useTranslation('location')
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <View className="-my-2">
      <Tappable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-1.5"
      >
        <Icon name="time-outline" size={17} tone="accent-ink" />
        <AppText weight="semibold" tone="accent-ink" className="shrink">
          {t('hours.week', { name: location.name })}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          tone="accent-ink"
        />
      </Tappable>
      {isExpanded && (
        <View className="mb-3 gap-1.5 rounded-field bg-page p-3.5">
          {DAYS_FROM_MONDAY.map((day) => (
            <ValueRow
              key={day}
              label={formatWeekday(day)}
              value={describeDayHours(location.hours, day).join('\n')}
            />
          ))}
        </View>
      )}
    </View>
  )
}
