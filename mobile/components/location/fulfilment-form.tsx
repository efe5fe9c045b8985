import type { FulfilmentChoice } from '@second-steep/domain/contracts/fulfilment-form'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { MAX_TABLE_NUMBER } from '@second-steep/domain/limits'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { toApiProblem } from '@/api/problem'
import { AppText } from '@/components/ui/app-text'
import { ChoiceRow } from '@/components/ui/choice-row'
import { ControlledField } from '@/components/ui/controlled-field'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { PillButton } from '@/components/ui/pill-button'
import { MODE_ICONS } from '@/constants/mode-icons'
import { useFulfilmentForm } from '@/hooks/bag/use-fulfilment-form'
import { useIsShortWindow } from '@/hooks/use-is-short-window'

import { LocationRow } from './location-row'
import { UnavailableLinesNotice } from './unavailable-lines-notice'
import { WeeklyHours } from './weekly-hours'

interface Props {
  locations: CafeLocation[]
  onConfirmed(choice: FulfilmentChoice): void
}

export function FulfilmentForm({ locations, onConfirmed }: Props) {
  const { t } = useTranslation(['location', 'common'])
  const form = useFulfilmentForm(onConfirmed)
  const isShortWindow = useIsShortWindow()
  // An untouched form must not open the keyboard over the other choices.
  const [hasSelectedMode, setHasSelectedMode] = useState(false)
  const selectedLocation = locations.find(({ id }) => id === form.locationId)

  return (
    <>
      <View role="radiogroup" aria-label={t('cafe')} className="gap-2">
        {locations.map((location) => (
          <LocationRow
            key={location.id}
            location={location}
            isChecked={location === selectedLocation}
            onPress={() => form.selectLocation(location)}
          />
        ))}
      </View>
      {selectedLocation && (
        <>
          <WeeklyHours location={selectedLocation} />
          {/* On a short window, the heading would push Confirm out of view. */}
          {!isShortWindow && (
            <AppText role="heading" size="input" weight="bold">
              {t('modeTitle')}
            </AppText>
          )}
          <View role="radiogroup" aria-label={t('modeTitle')} className="gap-2">
            {selectedLocation.modes.map((mode) => (
              <ChoiceRow
                key={mode}
                label={t(`common:mode.${mode}`)}
                detail={t(`modeDetail.${mode}`)}
                trailing={<Icon name={MODE_ICONS[mode]} tone="muted" />}
                isChecked={mode === form.mode}
                onPress={() => {
                  form.selectMode(mode)
                  setHasSelectedMode(true)
                }}
              />
            ))}
          </View>
          {form.mode === 'dineIn' && (
            <ControlledField
              control={form.control}
              name="tableNumber"
              label={t('tableNumber')}
              note={t('tableRange', { max: MAX_TABLE_NUMBER })}
              placeholder={t('tablePlaceholder')}
              autoFocus={hasSelectedMode}
              inputMode="numeric"
              enterKeyHint="done"
              onSubmitEditing={() => form.confirm()}
            />
          )}
          <UnavailableLinesNotice
            title={t('unavailable.warning')}
            lines={form.removedLines}
            locationName={selectedLocation.name}
          />
          {form.error && (
            <Notice
              variant="danger"
              title={t('menuFailed', { name: selectedLocation.name })}
              message={toApiProblem(form.error).message}
            />
          )}
          <PillButton
            label={t(form.isTableMissing ? 'tableRequired' : 'confirm')}
            isDisabled={form.isTableMissing}
            isBusy={form.isConfirming}
            onPress={() => form.confirm()}
            className="mt-1"
          />
        </>
      )}
    </>
  )
}
