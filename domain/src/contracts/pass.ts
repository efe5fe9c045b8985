import * as z from 'zod'

import { timestampSchema } from './common'

export const passLinkSchema = z.object({
  url: z.string().describe('Serves the pass without an Authorization header'),
  expiresAt: timestampSchema,
})
export type PassLink = z.infer<typeof passLinkSchema>
