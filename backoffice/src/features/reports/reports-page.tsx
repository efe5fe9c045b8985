import { reportQuerySchema } from '@second-steep/domain/contracts/staff/report'
import { useState } from 'react'

import { getSalesCsvUrl } from '../../api/reports'
import { DownloadLink } from '../../components/button'
import { Notice } from '../../components/notice'
import { Page } from '../../components/page'
import { getToday } from '../../lib/dates'
import { LocationSelect } from '../../shell/location-picker'
import { useShell } from '../../shell/shell-context'
import { PeriodPicker } from './period-picker'
import { getTrailingPeriod } from './periods'
import { ReportView } from './report-view'

const DEFAULT_DAY_COUNT = 30

export function ReportsPage() {
  const today = getToday(useShell().cafe.timeZone)
  const [period, setPeriod] = useState(
    getTrailingPeriod(today, DEFAULT_DAY_COUNT),
  )
  const [locationId, setLocationId] = useState('')
  const { data: query, error } = reportQuerySchema.safeParse({
    ...period,
    locationId: locationId || undefined,
  })

  return (
    <Page
      title="Reports"
      actions={
        <>
          <LocationSelect
            hasAllOption
            value={locationId}
            onChange={setLocationId}
          />
          {query && (
            <DownloadLink href={getSalesCsvUrl(query)}>Export CSV</DownloadLink>
          )}
        </>
      }
    >
      <PeriodPicker today={today} period={period} onChange={setPeriod} />
      {query ? (
        <ReportView query={query} today={today} />
      ) : (
        <Notice>{error.issues[0]?.message}</Notice>
      )}
    </Page>
  )
}
