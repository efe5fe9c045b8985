import type {
  Report,
  ReportQuery,
} from '@second-steep/domain/contracts/staff/report'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { api, fetchJson } from './client'

export function useReportQuery(query: ReportQuery) {
  return useQuery({
    queryKey: ['report', query],
    // The previous report stays visible while the next loads, so each carries its period.
    queryFn: async () => ({
      report: await fetchJson<Report>('/staff/report', query),
      period: query,
    }),
    placeholderData: keepPreviousData,
  })
}

export function getSalesCsvUrl(query: ReportQuery): string {
  return api.getUri({ url: '/staff/report.csv', params: query })
}
