import type { Report } from '@second-steep/domain/contracts/staff/report'
import { formatCents, formatInteger } from '@second-steep/domain/money'

import { Card } from '../../components/card'

export function TopItems({ items }: { items: Report['topItems'] }) {
  const maxQuantity = Math.max(...items.map(({ quantity }) => quantity))
  return (
    <Card
      title="Top items"
      description="Number made, rewards included, and sales"
    >
      {items.length === 0 && (
        <p className="text-sm">No items were sold in this period.</p>
      )}
      <ol className="flex flex-col gap-3 text-sm">
        {items.map(({ itemId, name, quantity, salesCents }) => (
          <li key={itemId} className="flex items-center gap-3">
            <span className="w-2/5 truncate font-medium">{name}</span>
            <div className="h-2 flex-1 rounded-full bg-fill">
              <div
                className="h-full rounded-full bg-accent"
                style={{ width: `${(100 * quantity) / maxQuantity}%` }}
              />
            </div>
            <span className="w-12 text-right font-bold">
              {formatInteger(quantity)}
            </span>
            <span className="min-w-20 text-right text-muted">
              {formatCents(salesCents)}
            </span>
          </li>
        ))}
      </ol>
    </Card>
  )
}
