import type { Order } from '@second-steep/domain/contracts/order'
import { useTranslation } from 'react-i18next'

import { PillButton } from '@/components/ui/pill-button'
import { useReorder } from '@/hooks/order/use-reorder'

interface Props {
  order: Order
  size: 'large' | 'small'
}

export function ReorderButton({ order, size }: Props) {
  const { t } = useTranslation('history')
  const { startReorder, isBusy } = useReorder(order)
  return (
    <PillButton
      icon="repeat"
      label={t('reorder.action')}
      size={size}
      isBusy={isBusy}
      onPress={startReorder}
    />
  )
}
