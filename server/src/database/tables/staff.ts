import type { StaffRole } from '@second-steep/domain/contracts/staff/account'
import type { Generated } from 'kysely'

export interface StaffTables {
  staffAccounts: {
    id: Generated<string>
    email: string
    name: string
    role: StaffRole
    passwordHash: string
    createdAt: Date
    disabledAt: Date | null
  }
  staffSessions: {
    tokenHash: string
    staffId: string
    createdAt: Date
    expiresAt: Date
  }
  staffSignInFailures: {
    id: Generated<string>
    email: string
    address: string
    createdAt: Date
  }
  staffRequests: {
    staffId: string
    keyHash: string
    requestHash: string
    recordId: string
  }
  auditEntries: {
    id: Generated<string>
    staffId: string
    action: string
    subjectId: string | null
    summary: string
    createdAt: Date
  }
  counterPurchases: {
    id: Generated<string>
    userId: string
    locationId: string
    staffId: string
    receiptNumber: string
    amountCents: number
    coinsEarned: number
    createdAt: Date
  }
}
