import type { ReactNode } from 'react'
import { IoCloudOfflineOutline } from 'react-icons/io5'

import { getErrorMessage } from '../api/client'
import { Button } from './button'
import { EmptyState } from './empty-state'
import { ListSkeleton } from './skeleton'

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  skeleton?: ReactNode
  isEmpty?: (data: Data) => boolean
  empty?: ReactNode
  children: (data: Data) => ReactNode
}

/** Renders a query's state. Data stays visible when a refetch fails. */
export function QueryView<Data>({
  query: { data, error, refetch },
  skeleton = <ListSkeleton />,
  isEmpty,
  empty,
  children,
}: QueryViewProps<Data>) {
  if (data !== undefined) return isEmpty?.(data) ? empty : children(data)
  if (!error) {
    return (
      <div role="status" aria-label="Loading">
        {skeleton}
      </div>
    )
  }
  return (
    <div role="alert">
      <EmptyState
        icon={IoCloudOfflineOutline}
        title="We couldn't load this"
        description={getErrorMessage(error)}
        action={<Button onClick={() => refetch()}>Try again</Button>}
      />
    </div>
  )
}
