import * as z from 'zod'

export const referralSummarySchema = z.object({
  code: z.string(),
  link: z.string(),
  joined: z.int().describe('Friends who signed up, including `qualified`'),
  qualified: z.int().describe('Friends whose first paid order became ready'),
})
export type ReferralSummary = z.infer<typeof referralSummarySchema>
