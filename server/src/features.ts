import { accountFeature } from './accounts/register'
import { catalogFeature } from './catalog/register'
import { orderFeature } from './orders/register'
import { staffFeature } from './staff/register'

export const FEATURES = [
  accountFeature,
  catalogFeature,
  orderFeature,
  staffFeature,
]
