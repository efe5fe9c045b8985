import {
  reportQuerySchema,
  reportSchema,
} from '@second-steep/domain/contracts/staff/report'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { summarizeCoins } from './coins'
import { summarizeItems } from './items'
import { listSalesRows, sumSalesRows } from './sales'
import { renderSalesCsv } from './sales-csv'

export function registerReportRoutes(
  app: App,
  { database, settings }: ServerContext,
): void {
  const timeZone = settings.CAFE_TIME_ZONE

  app.get(
    '/staff/report',
    {
      schema: {
        summary: 'Get sales, top items, rewards and coins for a range of days',
        querystring: reportQuerySchema,
        response: { 200: reportSchema },
      },
    },
    async ({ query }) => {
      const scope = { ...query, timeZone }
      const [rows, items, coins] = await Promise.all([
        listSalesRows(database, scope),
        summarizeItems(database, scope),
        summarizeCoins(database, scope),
      ])
      return { rows, totals: sumSalesRows(rows), ...items, coins }
    },
  )

  app.get(
    '/staff/report.csv',
    {
      schema: {
        summary: 'Export sales by day and location as CSV',
        querystring: reportQuerySchema,
      },
    },
    async ({ query }, reply) => {
      const rows = await listSalesRows(database, { ...query, timeZone })
      const fileName = `second-steep-sales-${query.from}-to-${query.to}.csv`
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(renderSalesCsv(rows))
    },
  )
}
