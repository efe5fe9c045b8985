import type {
  Report,
  ReportQuery,
} from '@second-steep/domain/contracts/staff/report'
import { useQuery } from '@tanstack/react-query'

import { api, fetchJson } from './client'

export function useReportQuery(query: ReportQuery) {
  return useQuery({
    queryKey: ['report', query],
    queryFn: () => fetchJson<Report>('/staff/report', query),
  })
}

export function getSalesCsvUrl(query: ReportQuery): string {
  return api.getUri({ url: '/staff/report.csv', params: query })
}
