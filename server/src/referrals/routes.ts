import { referralSummarySchema } from '@second-steep/domain/contracts/referral'

import { getMember } from '../access/guards'
import type { ServerContext } from '../context'
import type { App } from '../http/app'

export function registerReferralRoutes(
  app: App,
  { database, settings }: ServerContext,
): void {
  app.get(
    '/me/referrals',
    {
      schema: {
        summary: "Get the member's invite link and its results",
        response: { 200: referralSummarySchema },
      },
    },
    async (request) => {
      const { id, referralCode } = getMember(request)
      const counts = await database
        .selectFrom('referrals')
        .select(({ fn }) => [
          fn.countAll().as('joined'),
          fn.count('rewardedAt').as('qualified'),
        ])
        .where('referrerId', '=', id)
        .executeTakeFirstOrThrow()
      return {
        code: referralCode,
        link: `${settings.PUBLIC_URL}/invite/${referralCode}`,
        joined: Number(counts.joined),
        qualified: Number(counts.qualified),
      }
    },
  )
}
