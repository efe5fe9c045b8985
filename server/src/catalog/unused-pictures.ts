import { sql } from 'kysely'

import { describePicture } from '../catalog-cache/describe-picture'
import type { ServerContext } from '../context'
import type { Database } from '../database/database'
import { addMilliseconds, DAY_MS } from '../time'

// Outlasts an unsaved item form, and a menu or bag cached on a phone.
const UNUSED_PICTURE_LIFETIME_MS = 30 * DAY_MS

const IS_ON_MENU = sql<boolean>`
  exists (select from menu_items where picture_id = pictures.id)`

/** Scans every order in the worst case, so it runs only for a stale picture. */
async function isOnPastOrder(database: Database, thumbnailUrl: string) {
  const order = await database
    .selectFrom('orders')
    .select('id')
    .where(sql<boolean>`lines @> ${JSON.stringify([{ thumbnailUrl }])}`)
    .limit(1)
    .executeTakeFirst()
  return order !== undefined
}

/** Deletes each picture that no order shows and no item has had for its lifetime. */
export async function deleteUnusedPictures({
  database,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now()
  const renewal = database.updateTable('pictures').set({ lastUsedAt: now })
  await renewal
    .where((eb) => eb('lastUsedAt', 'is', null).or(IS_ON_MENU))
    .execute()

  const stalePictures = await database
    .selectFrom('pictures')
    .select(['id', 'color'])
    .where('lastUsedAt', '<', addMilliseconds(now, -UNUSED_PICTURE_LIFETIME_MS))
    .where((eb) => eb.not(IS_ON_MENU))
    .execute()
  for (const { id, color } of stalePictures) {
    const { thumbnailUrl } = describePicture(id, color)
    if (await isOnPastOrder(database, thumbnailUrl)) {
      await renewal.where('id', '=', id).execute()
    } else {
      await database.deleteFrom('pictures').where('id', '=', id).execute()
    }
  }
}
