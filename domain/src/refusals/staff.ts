export const STAFF_REFUSALS = {
  wrongCredentials: 401,
} as const
