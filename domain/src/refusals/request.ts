export const REQUEST_REFUSALS = {
  invalidRequest: 400,
  invalidCursor: 400,
  notSignedIn: 401,
  wrongRole: 403,
  notFound: 404,
  bodyTooLarge: 413,
  internalError: 500,
  serviceUnavailable: 503,
} as const
