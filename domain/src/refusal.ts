/** The HTTP status of each refusal code. */
export const REFUSAL_STATUSES = {
  // Any request
  invalidRequest: 400,
  invalidCursor: 400,
  notSignedIn: 401,
  wrongRole: 403,
  notFound: 404,
  bodyTooLarge: 413,
  internalError: 500,
  serviceUnavailable: 503,

  // Members
  invalidPhone: 400,
  countryNotAllowed: 400,
  wrongCode: 400,
  codeExpired: 400,
  codeExhausted: 400,
  giftToSelf: 400,
  passUnavailable: 404,
  orderInProgress: 409,
  resendTooSoon: 429,
  tooManyCodes: 429,
  tooManyAttempts: 429,
  giftLimitReached: 429,
  smsUnavailable: 503,

  // Orders
  tableRequired: 400,
  tipTooLarge: 400,
  invalidOptions: 400,
  tooManyRewards: 400,
  paymentRequired: 400,
  belowMinimumCharge: 400,
  paymentDeclined: 402,
  locationClosed: 409,
  modeUnavailable: 409,
  lineUnavailable: 409,
  rewardIneligible: 409,
  insufficientCoins: 409,
  totalChanged: 409,
  cardExpired: 409,
  idempotencyKeyReused: 409,
  orderStatusConflict: 409,
  alreadyRefunded: 409,
  tooManyDeclines: 429,

  // Catalog
  unsupportedPicture: 400,
  staleVersion: 409,
  locationNameTaken: 409,
  locationHasOrders: 409,
  lastLocation: 409,
  categoryNameTaken: 409,
  categoryArchived: 409,
  pictureTooLarge: 413,

  // Staff
  invalidMemberLookup: 400,
  wrongCredentials: 401,
  emailTaken: 409,
  lastOwner: 409,
  receiptAlreadyCredited: 409,
  tillLimitReached: 409,
  tooManySignIns: 429,
} as const

export type RefusalCode = keyof typeof REFUSAL_STATUSES

/** The body of every non-2xx response. `message` is shown to the user. */
export interface RefusalBody {
  code: RefusalCode
  message: string
  details?: unknown
}
