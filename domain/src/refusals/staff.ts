export const STAFF_REFUSALS = {
  invalidMemberLookup: 400,
  wrongCredentials: 401,
  emailTaken: 409,
  lastOwner: 409,
  receiptAlreadyCredited: 409,
  tillLimitReached: 409,
  balanceChanged: 409,
  tooManySignIns: 429,
} as const
