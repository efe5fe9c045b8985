/** Options of a public route that the OpenAPI description leaves out. */
export const UNLISTED_PUBLIC_ROUTE = {
  config: { access: 'public' },
  schema: { hide: true },
} as const
