import type { ServerContext } from '../../server/src/context'
import { createStaffAccount } from '../../server/src/staff/staff-accounts'
import { MEMBER_LOGINS, STAFF_LOGINS } from './logins'
import { getRecordByName } from './record-lookup'
import { seedCatalog } from './seed-catalog'
import { seedGift, seedMembers, seedSavedCard } from './seed-members'
import { getPastTime, seedOrders } from './seed-orders'

const CAFE_AGE_DAYS = 160

/** Fills a migrated, empty database with the demo cafe, in one transaction. */
export async function seedDemoCafe({
  database,
  clock,
  payments,
}: Pick<ServerContext, 'database' | 'clock' | 'payments'>): Promise<void> {
  const now = clock.now()
  const openedAt = getPastTime(now, CAFE_AGE_DAYS, '07:00')

  await database.transaction().execute(async (transaction) => {
    await seedCatalog(transaction)
    for (const login of Object.values(STAFF_LOGINS)) {
      await createStaffAccount(transaction, login, openedAt)
    }

    const members = await seedMembers(transaction, openedAt)
    await seedOrders(transaction, members, now)

    const sam = getRecordByName(members, MEMBER_LOGINS.sam.name)
    const noor = getRecordByName(members, MEMBER_LOGINS.noor.name)
    await seedSavedCard(transaction, payments, sam.id, openedAt)
    await seedGift(transaction, sam, noor, getPastTime(now, 1, '12:30'))
  })
}
