import type { ReportQuery } from '@second-steep/domain/contracts/staff/report'
import { IoBarChartOutline } from 'react-icons/io5'

import { useReportQuery } from '../../api/reports'
import { EmptyState } from '../../components/empty-state'
import { QueryView } from '../../components/query-view'
import { Skeleton } from '../../components/skeleton'
import { CoinSummary } from './coin-summary'
import { SalesChart } from './sales-chart'
import { SalesSummary } from './sales-summary'
import { SalesTable } from './sales-table'
import { TopItems } from './top-items'

const skeleton = (
  <div className="flex flex-col gap-4">
    <Skeleton className="h-32" />
    <Skeleton className="h-80" />
  </div>
)

export function ReportView({
  query,
  today,
}: {
  query: ReportQuery
  today: string
}) {
  const reportQuery = useReportQuery(query)
  return (
    <div
      aria-busy={reportQuery.isPlaceholderData}
      className="flex flex-col gap-4 transition-opacity aria-busy:opacity-40 aria-busy:delay-150"
    >
      <QueryView query={reportQuery} skeleton={skeleton}>
        {({ report, period }) =>
          report.rows.length === 0 ? (
            <>
              <EmptyState
                icon={IoBarChartOutline}
                title="No sales in this period"
                description="Choose a longer period, or another location."
              />
              <CoinSummary report={report} />
            </>
          ) : (
            <>
              <SalesSummary totals={report.totals} />
              <SalesChart period={period} today={today} rows={report.rows} />
              <div className="grid grid-cols-1 gap-4 lg:grid-cols-[3fr_2fr]">
                <TopItems items={report.topItems} />
                <CoinSummary report={report} />
              </div>
              <SalesTable report={report} today={today} />
            </>
          )
        }
      </QueryView>
    </div>
  )
}
