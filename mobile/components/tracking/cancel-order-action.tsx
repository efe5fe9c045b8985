import type { Order } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import { canMemberCancel } from '@second-steep/domain/order-status'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { TextButton } from '@/components/ui/text-button'
import { ValueRow } from '@/components/ui/value-row'
import { useCancelOrder } from '@/hooks/order/use-cancel-order'

/** An open sheet outlives the button, so that it can show a late refusal. */
export function CancelOrderAction({ order }: { order: Order }) {
  const { t } = useTranslation(['tracking', 'common'])
  const [isOpen, setIsOpen] = useState(false)
  const cancellation = useCancelOrder(order.id)
  const closeSheet = () => setIsOpen(false)

  function openSheet() {
    cancellation.reset()
    setIsOpen(true)
  }

  return (
    <>
      {canMemberCancel(order.status) && (
        <TextButton
          tone="danger"
          className="self-center px-4"
          label={t('cancel.action')}
          onPress={openSheet}
        />
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        title={t('cancel.title', { number: order.number })}
        message={t('cancel.message')}
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        isBusy={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() =>
          cancellation.mutate(undefined, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      >
        {order.totalCents > 0 && (
          <ValueRow
            label={t('cancel.refund')}
            value={formatCents(order.totalCents)}
          />
        )}
        {order.coinsSpent > 0 && (
          <ValueRow
            label={t('cancel.coins')}
            value={t('common:coins', { count: order.coinsSpent })}
          />
        )}
      </ConfirmSheet>
    </>
  )
}
