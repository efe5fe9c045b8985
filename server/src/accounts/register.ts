import { registerSavedCardRoutes } from '../cards/routes'
import type { Feature } from '../feature'
import { expireHeldGifts } from '../gifts/held-gifts'
import { registerGiftRoutes } from '../gifts/routes'
import {
  registerAppLinkRoutes,
  registerPageAssetRoutes,
  registerPageRoutes,
} from '../pages/routes'
import { registerPassRoutes } from '../pass/routes'
import { registerReferralRoutes } from '../referrals/routes'
import { deleteOldSignInRecords } from '../sign-in/rate-limits'
import { registerSignInRoutes } from '../sign-in/routes'
import { registerProfileRoutes } from './routes'

export const accountFeature: Feature = {
  routes: [
    registerSignInRoutes,
    registerProfileRoutes,
    registerSavedCardRoutes,
    registerGiftRoutes,
    registerReferralRoutes,
    registerPassRoutes,
    registerPageRoutes,
    registerPageAssetRoutes,
    registerAppLinkRoutes,
  ],
  sweepSteps: [expireHeldGifts, deleteOldSignInRecords],
}
