import type { Feature } from '../feature'
import { registerAvailabilityRoutes } from './availability-routes'
import { registerCollectionRoutes } from './collection-routes'
import { registerLocationRoutes } from './location-routes'
import { registerMenuRoutes } from './menu-routes'
import { registerPictureRoutes } from './picture-routes'
import { registerPublicCatalogRoutes } from './public-routes'

export const catalogFeature: Feature = {
  routes: [
    registerPublicCatalogRoutes,
    registerPictureRoutes,
    registerLocationRoutes,
    registerAvailabilityRoutes,
    registerMenuRoutes,
    registerCollectionRoutes,
  ],
  sweepSteps: [],
}
