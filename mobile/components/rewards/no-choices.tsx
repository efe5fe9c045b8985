import type { RewardClass } from '@second-steep/domain/menu-attributes'
import { useTranslation } from 'react-i18next'

import { PillButton } from '@/components/ui/pill-button'
import { SheetScrollView } from '@/components/ui/sheet-scroll-view'
import { StateMessage } from '@/components/ui/state-message'
import { useCurrentLocation, useLocations } from '@/hooks/catalog/use-locations'

export interface NoChoicesActions {
  onChangeLocation(): void
  onBrowseMenu(): void
}

interface Props extends NoChoicesActions {
  rewardClass: RewardClass
  reason: 'soldOut' | 'notServed'
}

export function NoChoices({
  rewardClass,
  reason,
  onChangeLocation,
  onBrowseMenu,
}: Props) {
  const { t } = useTranslation(['rewards', 'common'])
  const location = useCurrentLocation()
  const hasOtherLocation = (useLocations().data?.length ?? 0) > 1
  return (
    <SheetScrollView>
      <StateMessage
        scene="teacup"
        title={t(`chooser.empty.${reason}.${rewardClass}`, {
          location: location?.name,
        })}
        message={t(
          hasOtherLocation
            ? 'chooser.empty.tryElsewhere'
            : 'chooser.empty.tryLater',
        )}
      >
        {hasOtherLocation && (
          <PillButton
            label={t('common:changeLocation')}
            onPress={onChangeLocation}
          />
        )}
        <PillButton
          label={t('common:browseMenu')}
          variant="secondary"
          onPress={onBrowseMenu}
        />
      </StateMessage>
    </SheetScrollView>
  )
}
