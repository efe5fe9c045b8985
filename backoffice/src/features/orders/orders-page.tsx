import type { OrderSearch } from '@second-steep/domain/contracts/staff/order-search'
import { useState } from 'react'
import { useSearchParams } from 'react-router'
import { useDebounce } from 'use-debounce'

import { useFailedRefundCount, useOrderSearchQuery } from '../../api/orders'
import { Button } from '../../components/button'
import { DateInput } from '../../components/date-input'
import { Notice } from '../../components/notice'
import { Page } from '../../components/page'
import { Pills } from '../../components/pills'
import { SearchField } from '../../components/search-field'
import { formatCount } from '../../lib/labels'
import { LocationSelect } from '../../shell/location-picker'
import { MemberFilter } from './member-filter'
import { OrderResults } from './order-results'

const TYPING_DEBOUNCE_MS = 250

type Filter = NonNullable<OrderSearch['filter']>

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'refunds', label: 'Refunds' },
  { value: 'failedRefunds', label: 'Failed refunds' },
]

export function OrdersPage() {
  const [searchParams, setSearchParams] = useSearchParams()
  const memberId = searchParams.get('member') ?? undefined
  const [text, setText] = useState('')
  const [day, setDay] = useState('')
  const [locationId, setLocationId] = useState('')
  const [filter, setFilter] = useState<Filter>('all')
  const [debouncedText] = useDebounce(text.trim(), TYPING_DEBOUNCE_MS)
  const [debouncedDay] = useDebounce(day, TYPING_DEBOUNCE_MS)

  const searchQuery = useOrderSearchQuery({
    text: debouncedText || undefined,
    day: debouncedDay || undefined,
    locationId: locationId || undefined,
    memberId,
    filter,
  })
  const failedRefundCount = useFailedRefundCount()

  function resetSearch(nextFilter: Filter) {
    setSearchParams({})
    setText('')
    setDay('')
    setLocationId('')
    setFilter(nextFilter)
  }

  return (
    <Page
      title="Orders"
      actions={
        <>
          <DateInput label="Day" value={day} onChange={setDay} />
          <LocationSelect
            hasAllOption
            value={locationId}
            onChange={setLocationId}
          />
        </>
      }
    >
      <div className="flex flex-wrap gap-3">
        <SearchField
          label="Order number, name, phone or member code"
          className="grow basis-80"
          value={text}
          onChange={setText}
        />
        <Pills
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
        {memberId && (
          <MemberFilter
            memberId={memberId}
            onClear={() => setSearchParams({})}
          />
        )}
      </div>
      {failedRefundCount > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(failedRefundCount, 'refund')} failed`}
          action={
            <Button
              variant="surface"
              onClick={() => resetSearch('failedRefunds')}
            >
              Review
            </Button>
          }
        >
          The money hasn't gone back yet. An owner can open the order and try
          again.
        </Notice>
      )}
      <OrderResults
        query={searchQuery}
        isFiltered={Boolean(
          text || day || locationId || memberId || filter !== 'all',
        )}
        onClearSearch={() => resetSearch('all')}
      />
    </Page>
  )
}
