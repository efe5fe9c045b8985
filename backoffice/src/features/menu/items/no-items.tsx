import { IoCafeOutline, IoCheckmarkDone, IoSearch } from 'react-icons/io5'

import { Button } from '../../../components/button'
import { EmptyState } from '../../../components/empty-state'
import { useShell } from '../../../shell/shell-context'

interface NoItemsProps {
  isSearching: boolean
  isSoldOutOnly: boolean
  onClearFilters: () => void
}

export function NoItems({
  isSearching,
  isSoldOutOnly,
  onClearFilters,
}: NoItemsProps) {
  const { isOwner } = useShell()
  const showAllButton = (
    <Button variant="secondary" onClick={onClearFilters}>
      Show all items
    </Button>
  )
  if (isSearching) {
    return (
      <EmptyState
        icon={IoSearch}
        title="No items match"
        description="Try part of the name of an item, a category or an option."
        action={showAllButton}
      />
    )
  }
  if (isSoldOutOnly) {
    return (
      <EmptyState
        icon={IoCheckmarkDone}
        title="Nothing is sold out"
        description="Customers can order everything that this location serves."
        action={showAllButton}
      />
    )
  }
  return (
    <EmptyState
      icon={IoCafeOutline}
      title="No items yet"
      description={
        isOwner
          ? 'Add your first item, with a photo and a price. It shows in the app straight away.'
          : 'Ask the owner to add the items that this location serves.'
      }
    />
  )
}
