import { registerAuditRoutes } from './audit/routes'
import { registerCafeRoutes } from './cafe/routes'
import { registerSavedCardRoutes } from './cards/routes'
import { registerAvailabilityRoutes } from './catalog/availability-routes'
import { registerCollectionRoutes } from './catalog/collection-routes'
import { registerLocationRoutes } from './catalog/location-routes'
import { registerMenuRoutes } from './catalog/menu-routes'
import { registerPictureRoutes } from './catalog/picture-routes'
import { registerPublicCatalogRoutes } from './catalog/public-routes'
import { registerCheckoutRoutes } from './checkout/routes'
import type { ServerContext } from './context'
import { registerCounterRoutes } from './counter/routes'
import { registerGiftRoutes } from './gifts/routes'
import { registerHistoryRoutes } from './history/routes'
import type { App } from './http/app'
import { registerLiveRoutes } from './live/routes'
import { registerOrderSearchRoutes } from './order-search/routes'
import { registerTrackingRoutes } from './orders/member-routes'
import {
  registerFulfilmentRoutes,
  registerReversalRoutes,
} from './orders/staff-routes'
import { registerAppLinkRoutes } from './pages/app-link-routes'
import { registerPageAssetRoutes } from './pages/asset-routes'
import { registerPageRoutes } from './pages/routes'
import { registerPassRoutes } from './pass/routes'
import { registerProfileRoutes } from './profile/routes'
import { registerReferralRoutes } from './referrals/routes'
import { registerReportRoutes } from './reports/routes'
import { registerSignInRoutes } from './sign-in/routes'
import { registerAccountRoutes } from './staff/account-routes'
import { registerSessionRoutes } from './staff/session-routes'

export async function registerRoutes(
  app: App,
  context: ServerContext,
): Promise<void> {
  registerCafeRoutes(app, context)
  registerLiveRoutes(app, context)
  registerSignInRoutes(app, context)
  registerProfileRoutes(app, context)
  registerSavedCardRoutes(app, context)
  registerGiftRoutes(app, context)
  registerReferralRoutes(app, context)
  registerPassRoutes(app, context)
  registerPageRoutes(app, context)
  await registerPageAssetRoutes(app)
  registerAppLinkRoutes(app, context)
  registerPublicCatalogRoutes(app, context)
  await registerPictureRoutes(app, context)
  registerLocationRoutes(app, context)
  registerAvailabilityRoutes(app, context)
  registerMenuRoutes(app, context)
  registerCollectionRoutes(app, context)
  registerCheckoutRoutes(app, context)
  registerTrackingRoutes(app, context)
  registerHistoryRoutes(app, context)
  registerFulfilmentRoutes(app, context)
  registerReversalRoutes(app, context)
  registerSessionRoutes(app, context)
  registerAccountRoutes(app, context)
  registerAuditRoutes(app, context)
  registerOrderSearchRoutes(app, context)
  registerCounterRoutes(app, context)
  registerReportRoutes(app, context)
}
