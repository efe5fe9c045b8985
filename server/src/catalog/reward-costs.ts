import type { RewardUpdate } from '@second-steep/domain/contracts/staff/menu-input'
import { formatInteger } from '@second-steep/domain/money'

import type { CatalogEditor } from './edit-catalog'
import { incrementVersion } from './records'

export async function updateRewardCost(
  { transaction, recordAudit }: CatalogEditor,
  id: string,
  { costCoins, version }: RewardUpdate,
): Promise<void> {
  await incrementVersion(transaction, 'rewards', id, version)
  const previous = await transaction
    .selectFrom('rewards')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  if (costCoins === previous.costCoins) return

  await transaction
    .updateTable('rewards')
    .set({ costCoins })
    .where('id', '=', id)
    .execute()
  await recordAudit({
    action: 'reward.reprice',
    subjectId: id,
    summary: `Changed the cost of a free ${previous.rewardClass} from ${formatInteger(previous.costCoins)} to ${formatInteger(costCoins)} coins`,
  })
}
