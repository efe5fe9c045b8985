import type { Order } from '@second-steep/domain/contracts/order'
import type { OrderStatus } from '@second-steep/domain/order-status'
import { useTranslation } from 'react-i18next'

import { Tag, type TagVariant } from '@/components/ui/tag'

const STATUS_VARIANTS: Record<OrderStatus, TagVariant> = {
  pendingPayment: 'neutral',
  paid: 'strong',
  preparing: 'strong',
  ready: 'strong',
  completed: 'success',
  cancelled: 'danger',
}

export function OrderStatusTag({
  order: { status, refund },
}: {
  order: Order
}) {
  const { t } = useTranslation('history')
  if (refund && status !== 'cancelled') {
    return (
      <Tag
        label={t(
          refund.status === 'done' ? 'status.refunded' : 'status.refunding',
        )}
      />
    )
  }
  return <Tag variant={STATUS_VARIANTS[status]} label={t(`status.${status}`)} />
}
