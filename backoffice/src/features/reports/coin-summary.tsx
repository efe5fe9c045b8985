import type { Report } from '@second-steep/domain/contracts/staff/report'
import { formatCents, formatInteger } from '@second-steep/domain/money'

import { BrandMark } from '../../components/brand-mark'
import { Card } from '../../components/card'
import { DetailRow } from '../../components/detail-row'

export function CoinSummary({
  report: { coins, rewards },
}: {
  report: Report
}) {
  return (
    <div className="flex flex-wrap gap-4 *:grow *:basis-80">
      <Card
        title="Coins"
        description="Across all locations"
        actions={<BrandMark size={36} />}
      >
        <dl>
          <DetailRow label="Issued">{formatInteger(coins.issued)}</DetailRow>
          <DetailRow label="Redeemed">
            {formatInteger(coins.redeemed)}
          </DetailRow>
          <DetailRow label="Outstanding now" isTotal>
            {formatInteger(coins.outstanding)}
          </DetailRow>
        </dl>
      </Card>
      <Card title="Rewards given">
        <dl>
          <DetailRow label="Free items">
            {formatInteger(rewards.count)}
          </DetailRow>
          <DetailRow label="Menu value" isTotal>
            {formatCents(rewards.menuValueCents)}
          </DetailRow>
        </dl>
      </Card>
    </div>
  )
}
