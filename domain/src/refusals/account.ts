export const ACCOUNT_REFUSALS = {
  invalidPhone: 400,
  countryNotAllowed: 400,
  wrongCode: 400,
  codeExpired: 400,
  giftToSelf: 400,
  orderInProgress: 409,
  resendTooSoon: 429,
  tooManyCodes: 429,
  tooManyAttempts: 429,
  giftLimitReached: 429,
  smsUnavailable: 503,
} as const
