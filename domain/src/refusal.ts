import { ACCOUNT_REFUSALS } from './refusals/account'
import { CATALOG_REFUSALS } from './refusals/catalog'
import { ORDER_REFUSALS } from './refusals/order'
import { REQUEST_REFUSALS } from './refusals/request'
import { STAFF_REFUSALS } from './refusals/staff'

/** The HTTP status of each refusal code. */
export const REFUSAL_STATUSES = {
  ...REQUEST_REFUSALS,
  ...ACCOUNT_REFUSALS,
  ...ORDER_REFUSALS,
  ...CATALOG_REFUSALS,
  ...STAFF_REFUSALS,
}

export type RefusalCode = keyof typeof REFUSAL_STATUSES

/** The body of every non-2xx response. `message` is shown to the user. */
export interface RefusalBody {
  code: RefusalCode
  message: string
  details?: unknown
}
