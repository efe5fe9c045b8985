import type { Page } from '@second-steep/domain/contracts/common'
import type {
  LedgerEntry,
  LedgerQuery,
} from '@second-steep/domain/contracts/ledger'

import { apiClient } from './client'

export async function fetchLedgerPage(params: LedgerQuery) {
  return (await apiClient.get<Page<LedgerEntry>>('/me/ledger', { params })).data
}
