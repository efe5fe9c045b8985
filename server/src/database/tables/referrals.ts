import type { Generated } from 'kysely'

export interface ReferralTables {
  referrals: {
    id: Generated<string>
    referrerId: string
    refereeId: string
    refereePhoneHash: string
    status: 'joined' | 'qualified'
    createdAt: Date
    rewardedAt: Date | null
  }
}
