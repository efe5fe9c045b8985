import { registerAuditRoutes } from '../audit/routes'
import type { Feature } from '../feature'
import { registerAccountRoutes } from './account-routes'
import { registerSessionRoutes } from './session-routes'
import { deleteExpiredSessions } from './sign-in'
import { deleteExpiredFailures } from './sign-in-throttle'

export const staffFeature: Feature = {
  routes: [registerSessionRoutes, registerAccountRoutes, registerAuditRoutes],
  sweepSteps: [deleteExpiredSessions, deleteExpiredFailures],
}
