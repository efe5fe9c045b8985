import type { Feature } from '../feature'
import { registerHistoryRoutes } from '../history/routes'
import { registerLedgerRoutes } from '../ledger/routes'
import { retryRefunds } from '../payments/attempt-refund'
import { recoverCharges } from '../payments/recover-charges'
import { expireOrders } from './expire-orders'
import { registerCheckoutRoutes, registerTrackingRoutes } from './member-routes'
import {
  registerFulfilmentRoutes,
  registerReversalRoutes,
} from './staff-routes'

export const orderFeature: Feature = {
  routes: [
    registerCheckoutRoutes,
    registerTrackingRoutes,
    registerHistoryRoutes,
    registerLedgerRoutes,
    registerFulfilmentRoutes,
    registerReversalRoutes,
  ],
  sweepSteps: [recoverCharges, expireOrders, retryRefunds],
}
