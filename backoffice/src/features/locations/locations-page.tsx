import { omitArchived } from '@second-steep/domain/location-menu'
import { IoAdd, IoStorefrontOutline } from 'react-icons/io5'

import { useStaffLocationsQuery } from '../../api/locations'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty-state'
import { Page } from '../../components/page'
import { QueryView } from '../../components/query-view'
import { Skeleton } from '../../components/skeleton'
import { useRecordEditor } from '../../lib/use-record-editor'
import { ArchivedRecords } from '../records/archived-records'
import { LocationCard } from './location-card'
import { LocationDialog } from './location-dialog'

const GRID_CLASSES = 'grid gap-4 lg:grid-cols-2'

export function LocationsPage() {
  const locationsQuery = useStaffLocationsQuery()
  const editor = useRecordEditor(locationsQuery.data)

  return (
    <Page
      title="Locations"
      description="Where and when customers can order."
      actions={
        <Button icon={IoAdd} onClick={editor.openNew}>
          Add location
        </Button>
      }
    >
      <QueryView
        query={locationsQuery}
        skeleton={
          <div className={GRID_CLASSES}>
            <Skeleton className="h-[34rem]" />
            <Skeleton className="h-[34rem]" />
          </div>
        }
        isEmpty={(locations) => locations.length === 0}
        empty={
          <EmptyState
            icon={IoStorefrontOutline}
            title="No locations yet"
            description="Add your first location, with its hours and tax rate. The menu comes next."
          />
        }
      >
        {(locations) => (
          <div className={GRID_CLASSES}>
            {omitArchived(locations).map((location) => (
              <LocationCard
                key={location.id}
                location={location}
                onEdit={() => editor.openRecord(location.id)}
              />
            ))}
            <ArchivedRecords
              title="Archived"
              collection="locations"
              records={locations
                .filter(({ isArchived }) => isArchived)
                .map(({ id, name, address }) => ({
                  id,
                  name,
                  detail: address,
                }))}
            />
          </div>
        )}
      </QueryView>
      {editor.isOpen && (
        <LocationDialog location={editor.record} onClose={editor.close} />
      )}
    </Page>
  )
}
