import type { Order, OrderLine } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import { formatTaxPercentage } from '@second-steep/domain/tax-rate'

import { Badge } from '../../components/badge'
import { DetailRow } from '../../components/detail-row'
import { formatOptions } from '../../lib/labels'

export function Receipt({ order }: { order: Order }) {
  return (
    <div>
      <ul className="flex flex-col gap-3">
        {order.lines.map((line) => (
          <ReceiptLine key={line.id} line={line} />
        ))}
      </ul>
      <dl className="mt-4 border-t border-line pt-3">
        <DetailRow label="Subtotal">
          {formatCents(order.subtotalCents)}
        </DetailRow>
        <DetailRow label={`Tax (${formatTaxPercentage(order.taxRate)})`}>
          {formatCents(order.taxCents)}
        </DetailRow>
        <DetailRow label="Tip">{formatCents(order.tipCents)}</DetailRow>
        <DetailRow label="Total" isTotal>
          {formatCents(order.totalCents)}
        </DetailRow>
      </dl>
    </div>
  )
}

function ReceiptLine({ line }: { line: OrderLine }) {
  return (
    <li className="flex items-start gap-3">
      <div className="size-12 shrink-0 overflow-hidden rounded-input bg-fill">
        {line.thumbnailUrl && (
          <img
            src={line.thumbnailUrl}
            alt=""
            className="size-full object-cover"
          />
        )}
      </div>
      <div className="min-w-0 flex-1 break-words">
        <p className="font-semibold">
          {line.qty} × {line.name}
        </p>
        <p className="text-sm text-muted">{formatOptions(line)}</p>
        {line.request && (
          <p className="text-sm text-accent-ink">“{line.request}”</p>
        )}
      </div>
      {line.isReward && <Badge tone="success">Reward</Badge>}
      <p className="font-medium">{formatCents(line.qty * line.unitCents)}</p>
    </li>
  )
}
