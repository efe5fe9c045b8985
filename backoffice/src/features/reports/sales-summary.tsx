import type { SalesFigures } from '@second-steep/domain/contracts/staff/report'
import { formatCents } from '@second-steep/domain/money'

import { formatCount } from '../../lib/labels'

function describeRefunded(cents: number): string {
  return cents > 0 ? `${formatCents(cents)} refunded` : 'None refunded'
}

export function SalesSummary({ totals }: { totals: SalesFigures }) {
  const figures = [
    {
      label: 'Sales',
      cents: totals.salesCents,
      caption: describeRefunded(totals.refundedSalesCents),
    },
    {
      label: 'Tax',
      cents: totals.taxCents,
      caption: describeRefunded(totals.refundedTaxCents),
    },
    {
      label: 'Tips',
      cents: totals.tipCents,
      caption: describeRefunded(totals.refundedTipCents),
    },
    {
      label: 'Refunds',
      cents: totals.refundedCents,
      caption: 'With tax and tips',
    },
  ]

  return (
    <section aria-label="Totals" className="flex flex-wrap gap-4">
      <dl className="min-w-52 grow rounded-feature bg-matcha p-5 text-on-matcha">
        <dt className="text-sm font-semibold text-on-matcha-accent">
          Net takings
        </dt>
        <dd className="text-[28px] font-bold xl:text-[32px]">
          {formatCents(totals.netCents)}
        </dd>
        <dd className="text-[13px] text-on-matcha-muted">
          {formatCount(totals.orderCount, 'order')}
        </dd>
      </dl>
      <dl className="flex grow-[6] flex-wrap items-center divide-x divide-line rounded-card bg-card py-5">
        {figures.map(({ label, cents, caption }) => (
          <div key={label} className="grow px-4 xl:px-6">
            <dt className="text-sm font-medium text-muted">{label}</dt>
            <dd className="py-1 text-lg font-bold xl:text-[22px]">
              {formatCents(cents)}
            </dd>
            <dd className="text-xs text-muted">{caption}</dd>
          </div>
        ))}
      </dl>
    </section>
  )
}
