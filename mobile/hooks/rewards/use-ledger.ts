import { fetchLedgerPage } from '@/api/ledger'
import { queryKeys } from '@/api/query-keys'
import { usePagedQuery } from '@/hooks/use-paged-query'

export const LEDGER_FILTERS = ['all', 'earned', 'spent'] as const
export type LedgerFilter = (typeof LEDGER_FILTERS)[number]

export function useLedger(filter: LedgerFilter) {
  const direction = filter === 'all' ? undefined : filter
  return usePagedQuery([...queryKeys.ledger, filter], (cursor) =>
    fetchLedgerPage({ direction, cursor }),
  )
}
