import type { ReviewedLine } from '@second-steep/domain/bag-review'
import { formatCents } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'

export function PriceChangeNotice({ lines }: { lines: ReviewedLine[] }) {
  const { t } = useTranslation('checkout')
  const changes = lines.flatMap(({ line, previousUnitCents }) =>
    previousUnitCents === null
      ? []
      : t('priceChange.line', {
          name: line.name,
          price: formatCents(line.unitCents),
          previousPrice: formatCents(previousUnitCents),
        }),
  )
  if (changes.length === 0) return null
  return (
    <Notice
      title={t('priceChange.title', { count: changes.length })}
      message={changes.join('\n')}
    />
  )
}
