import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import {
  canTransition,
  isFulfilledStatus,
} from '@second-steep/domain/order-status'
import { useState } from 'react'

import { useOrderQuery } from '../../api/orders'
import { Button } from '../../components/button'
import { Dialog } from '../../components/dialog'
import { formatMode } from '../../lib/labels'
import { useShell } from '../../shell/shell-context'
import { OrderDetails } from './order-details'
import { ReasonDialog } from './reason-dialog'
import { Receipt } from './receipt'
import { RefundNotice } from './refund-notice'

interface OrderDialogProps {
  initialOrder: StaffOrder
  onClose: () => void
}

export function OrderDialog({ initialOrder, onClose }: OrderDialogProps) {
  const { isOwner } = useShell()
  const { data: order = initialOrder } = useOrderQuery(initialOrder.id)
  const [reversal, setReversal] = useState<'cancel' | 'refund' | null>(null)
  const canRefund = isOwner && isFulfilledStatus(order.status) && !order.refund

  return (
    <Dialog
      size="lg"
      title={`Order ${order.number}`}
      description={`${order.locationName} · ${formatMode(order)}`}
      onClose={onClose}
      footer={
        <>
          {canRefund && (
            <Button variant="danger" onClick={() => setReversal('refund')}>
              Refund
            </Button>
          )}
          {canTransition(order.status, 'cancelled') && (
            <Button variant="danger" onClick={() => setReversal('cancel')}>
              Cancel order
            </Button>
          )}
          <Button autoFocus className="ml-auto" onClick={onClose}>
            Done
          </Button>
        </>
      }
    >
      <div className="flex flex-col gap-5">
        <RefundNotice order={order} />
        <div className="grid grid-cols-1 items-start gap-6 md:grid-cols-2">
          <Receipt order={order} />
          <OrderDetails order={order} />
        </div>
      </div>
      {reversal && (
        <ReasonDialog
          type={reversal}
          order={order}
          onClose={() => setReversal(null)}
        />
      )}
    </Dialog>
  )
}
