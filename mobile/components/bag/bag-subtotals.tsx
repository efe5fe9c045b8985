import { formatCents } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ValueRow } from '@/components/ui/value-row'
import type { BagReview } from '@/hooks/bag/use-bag-review'

export function BagSubtotals({ review }: { review: BagReview }) {
  const { t } = useTranslation(['bag', 'common'])
  const { totals, coinsSpent } = review
  return (
    <View className="gap-1">
      <ValueRow
        label={t('common:totals.subtotal')}
        value={formatCents(totals.subtotalCents)}
      />
      {coinsSpent > 0 && (
        <ValueRow
          label={t('coinsSpent')}
          value={t('common:coins', { count: coinsSpent })}
        />
      )}
      <ValueRow
        label={t('common:totals.tax')}
        value={formatCents(totals.taxCents)}
      />
    </View>
  )
}
