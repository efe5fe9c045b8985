import { registerAuditRoutes } from '../audit/routes'
import { registerCounterRoutes } from '../counter/routes'
import type { Feature } from '../feature'
import { registerOrderSearchRoutes } from '../order-search/routes'
import { registerReportRoutes } from '../reports/routes'
import { registerAccountRoutes } from './account-routes'
import { registerSessionRoutes } from './session-routes'
import { deleteExpiredSessions } from './sign-in'
import { deleteExpiredFailures } from './sign-in-throttle'

export const staffFeature: Feature = {
  routes: [
    registerSessionRoutes,
    registerAccountRoutes,
    registerAuditRoutes,
    registerOrderSearchRoutes,
    registerCounterRoutes,
    registerReportRoutes,
  ],
  sweepSteps: [deleteExpiredSessions, deleteExpiredFailures],
}
