import type { FulfilmentChoice } from '@second-steep/domain/contracts/fulfilment-form'
import { useTranslation } from 'react-i18next'

import { LoadFailure } from '@/components/ui/load-failure'
import { ModalSheet } from '@/components/ui/modal-sheet'
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'
import { useCurrentLocation, useLocations } from '@/hooks/catalog/use-locations'

import { FulfilmentForm } from './fulfilment-form'

interface ContentProps {
  onConfirmed(choice: FulfilmentChoice): void
}

function SheetContent({ onConfirmed }: ContentProps) {
  const { data: locations, error, refetch } = useLocations()
  // The form reads the bag's location once, and a new bag gets it after this load.
  const hasLocation = useCurrentLocation() !== undefined
  if (locations && (hasLocation || locations.length === 0))
    return <FulfilmentForm locations={locations} onConfirmed={onConfirmed} />
  if (error) return <LoadFailure error={error} onRetry={refetch} />
  return (
    <SkeletonGroup className="gap-2">
      <SkeletonBlock className="h-20 rounded-field" />
      <SkeletonBlock className="h-20 rounded-field" />
    </SkeletonGroup>
  )
}

interface Props extends Partial<ContentProps> {
  isOpen: boolean
  onClose(): void
}

export function LocationSheet({ isOpen, onClose, onConfirmed }: Props) {
  const { t } = useTranslation('location')
  return (
    <ModalSheet title={t('title')} isOpen={isOpen} onClose={onClose}>
      <SheetContent
        onConfirmed={(choice) => {
          onClose()
          onConfirmed?.(choice)
        }}
      />
    </ModalSheet>
  )
}
