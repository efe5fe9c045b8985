import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { useState } from 'react'
import { IoReceiptOutline, IoSearchOutline } from 'react-icons/io5'

import type { useOrderSearchQuery } from '../../api/orders'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty-state'
import { LoadMoreButton } from '../../components/load-more-button'
import { QueryView } from '../../components/query-view'
import { OrderDialog } from './order-dialog'
import { OrderTable } from './order-table'

interface OrderResultsProps {
  query: ReturnType<typeof useOrderSearchQuery>
  isFiltered: boolean
  onClearSearch: () => void
}

export function OrderResults({
  query,
  isFiltered,
  onClearSearch,
}: OrderResultsProps) {
  const [openOrder, setOpenOrder] = useState<StaffOrder | null>(null)
  const emptyState = isFiltered ? (
    <EmptyState
      icon={IoSearchOutline}
      title="No orders match"
      description="Try another number, name or day."
      action={<Button onClick={onClearSearch}>Show all orders</Button>}
    />
  ) : (
    <EmptyState
      icon={IoReceiptOutline}
      title="No orders yet"
      description="Every order from the app is kept here, with its receipt."
    />
  )

  return (
    <>
      <QueryView
        query={query}
        isEmpty={({ pages }) => pages[0]?.items.length === 0}
        empty={emptyState}
      >
        {({ pages }) => (
          <OrderTable
            orders={pages.flatMap(({ items }) => items)}
            onOpenOrder={setOpenOrder}
          />
        )}
      </QueryView>
      <LoadMoreButton query={query} />
      {openOrder && (
        <OrderDialog
          initialOrder={openOrder}
          onClose={() => setOpenOrder(null)}
        />
      )}
    </>
  )
}
