import { formatCents } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'

import { Panel } from '@/components/ui/panel'
import { ValueRow } from '@/components/ui/value-row'
import type { CheckoutForm } from '@/hooks/checkout/use-checkout-form'

export function TotalsPanel({ form }: { form: CheckoutForm }) {
  const { t } = useTranslation()
  const { lines, totals } = form.bag
  return (
    <Panel className="gap-1.5">
      <ValueRow
        label={t('totals.subtotal')}
        value={formatCents(totals.subtotalCents)}
      />
      {lines.map(
        ({ line, reward }) =>
          reward && (
            <ValueRow
              key={line.id}
              label={t(`rewardName.${reward.rewardClass}`)}
              value={t('coins', { count: reward.costCoins })}
            />
          ),
      )}
      <ValueRow label={t('totals.tax')} value={formatCents(totals.taxCents)} />
      <ValueRow label={t('totals.tip')} value={formatCents(form.tipCents)} />
      <ValueRow
        isTotal
        label={t('totals.total')}
        value={formatCents(form.totalCents)}
      />
    </Panel>
  )
}
