import {
  createPageSchema,
  idParamsSchema,
  idSchema,
} from '@second-steep/domain/contracts/common'
import {
  orderSearchSchema,
  refundSummarySchema,
  staffOrderSchema,
} from '@second-steep/domain/contracts/staff/order-search'
import * as z from 'zod'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { searchOrders, summarizeRefunds } from './search-orders'
import { getStaffOrder, listBoardOrders } from './staff-orders'

export function registerOrderSearchRoutes(
  app: App,
  context: ServerContext,
): void {
  app.get(
    '/staff/board',
    {
      config: { access: 'barista' },
      schema: {
        summary: "List a location's open and recently cancelled orders",
        querystring: z.object({ locationId: idSchema }),
        response: { 200: z.array(staffOrderSchema) },
      },
    },
    ({ query }) => listBoardOrders(context, query.locationId),
  )

  app.get(
    '/staff/orders',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Find orders by number, day or member',
        querystring: orderSearchSchema,
        response: { 200: createPageSchema(staffOrderSchema) },
      },
    },
    ({ query }) => searchOrders(context, query),
  )

  app.get(
    '/staff/orders/:id',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Get an order with its member',
        params: idParamsSchema,
        response: { 200: staffOrderSchema },
      },
    },
    ({ params }) => getStaffOrder(context, params.id),
  )

  app.get(
    '/staff/refund-summary',
    {
      config: { access: 'barista' },
      schema: {
        summary: 'Count the refunds that failed',
        response: { 200: refundSummarySchema },
      },
    },
    () => summarizeRefunds(context.database),
  )
}
