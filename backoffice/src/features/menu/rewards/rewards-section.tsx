import type {
  StaffItem,
  StaffReward,
} from '@second-steep/domain/contracts/staff/catalog'
import { listActiveItems } from '@second-steep/domain/location-menu'
import { formatCents } from '@second-steep/domain/money'

import { Button } from '../../../components/button'
import { Card } from '../../../components/card'
import { CoinAmount } from '../../../components/coin-amount'
import { formatCount } from '../../../lib/labels'
import { useRecordEditor } from '../../../lib/use-record-editor'
import { ItemPictureStrip } from '../item-picture'
import { REWARD_CLASS_NAMES } from '../menu-labels'
import type { SectionProps } from '../section-props'
import { describeRequiredSpending } from './required-spending'
import { RewardDialog } from './reward-dialog'

function describeEligibleItems(items: StaffItem[]): string {
  if (items.length === 0)
    return "No item counts yet. Choose this reward in an item's form."
  const highestCents = Math.max(...items.map(({ priceCents }) => priceCents))
  return `Covers ${formatCount(items.length, 'item')}, worth up to ${formatCents(highestCents)}`
}

interface RewardCardProps {
  reward: StaffReward
  items: StaffItem[]
  onEdit: () => void
}

function RewardCard({ reward, items, onEdit }: RewardCardProps) {
  return (
    <Card
      title={REWARD_CLASS_NAMES[reward.rewardClass]}
      actions={
        <Button variant="secondary" onClick={onEdit}>
          Change cost
        </Button>
      }
    >
      <div className="rounded-feature bg-matcha p-5 text-on-matcha">
        <CoinAmount coins={reward.costCoins} />
        <p className="mt-3 text-sm text-on-matcha-muted">
          {describeRequiredSpending(reward.costCoins)}
        </p>
      </div>
      <p className="mb-2 mt-4 text-sm text-muted">
        {describeEligibleItems(items)}
      </p>
      <ItemPictureStrip items={items} />
    </Card>
  )
}

export function RewardsSection({ menu }: SectionProps) {
  const editor = useRecordEditor(menu.rewards)
  const items = listActiveItems(menu)
  return (
    <div className="grid gap-4 md:grid-cols-2">
      {menu.rewards.map((reward) => (
        <RewardCard
          key={reward.id}
          reward={reward}
          items={items.filter(
            (item) => item.rewardClass === reward.rewardClass,
          )}
          onEdit={() => editor.openRecord(reward.id)}
        />
      ))}
      {editor.record && (
        <RewardDialog reward={editor.record} onClose={editor.close} />
      )}
    </div>
  )
}
