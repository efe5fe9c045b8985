import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { extendPrepMinutes } from '@second-steep/domain/ticket-timing'
import {
  IoBagCheckOutline,
  IoCheckmark,
  IoEllipsisHorizontal,
  IoTimerOutline,
} from 'react-icons/io5'

import { type OrderAction, useQuickOrderAction } from '../../api/orders'
import { Button, IconButton } from '../../components/button'
import { getServerTimeMs } from '../../lib/server-clock'
import { RemainingTime } from './ticket-timers'

const PREP_MINUTE_PRESETS = [3, 5, 8, 12]
const EXTRA_MINUTES = 2

export interface TicketDialog {
  type: 'cancel' | 'prepTime'
  order: StaffOrder
}

export interface TicketProps {
  order: StaffOrder
  onOpenDialog: (dialog: TicketDialog) => void
}

interface StatusActionsProps extends TicketProps {
  onAction: (action: OrderAction) => void
}

export function TicketActions(ticketProps: TicketProps) {
  const { id, status } = ticketProps.order
  const { submitAction, isPending } = useQuickOrderAction(id)

  return (
    <fieldset disabled={isPending} className="min-w-0">
      {status === 'paid' && (
        <NewActions {...ticketProps} onAction={submitAction} />
      )}
      {status === 'preparing' && (
        <PreparingActions {...ticketProps} onAction={submitAction} />
      )}
      {status === 'ready' && (
        <Button
          variant="secondary"
          size="lg"
          icon={IoBagCheckOutline}
          className="w-full"
          onClick={() => submitAction({ type: 'complete' })}
        >
          Hand over
        </Button>
      )}
    </fieldset>
  )
}

function NewActions({ order, onAction, onOpenDialog }: StatusActionsProps) {
  return (
    <>
      <legend className="mb-2 text-[13px] font-medium text-muted">
        Minutes to prepare
      </legend>
      <div className="flex items-center gap-1.5">
        {PREP_MINUTE_PRESETS.map((prepMinutes) => (
          <button
            key={prepMinutes}
            type="button"
            aria-label={`${prepMinutes} minutes`}
            onClick={() =>
              onAction({ type: 'prepare', prepMinutes, expectedStatus: 'paid' })
            }
            className="pressable h-12 flex-1 rounded-full bg-accent text-lg font-bold text-on-accent hover:brightness-105"
          >
            {prepMinutes}
          </button>
        ))}
        <IconButton
          variant="secondary"
          icon={IoEllipsisHorizontal}
          label="Another time"
          onClick={() => onOpenDialog({ type: 'prepTime', order })}
        />
      </div>
    </>
  )
}

function PreparingActions({
  order,
  onAction,
  onOpenDialog,
}: StatusActionsProps) {
  function addTime() {
    const prepMinutes = extendPrepMinutes(
      order,
      EXTRA_MINUTES,
      getServerTimeMs(),
    )
    onAction({ type: 'prepare', prepMinutes, expectedStatus: 'preparing' })
  }

  return (
    <>
      <div className="flex gap-2">
        <Button
          variant="secondary"
          icon={IoTimerOutline}
          title="Change the prep time"
          className="flex-1"
          onClick={() => onOpenDialog({ type: 'prepTime', order })}
        >
          <RemainingTime order={order} />
        </Button>
        <Button variant="secondary" onClick={addTime}>
          +{EXTRA_MINUTES} min
        </Button>
      </div>
      {/* Ready cannot be undone, so no other control is adjacent to it. */}
      <Button
        variant="brand"
        size="lg"
        icon={IoCheckmark}
        className="mt-5 w-full"
        onClick={() => onAction({ type: 'ready' })}
      >
        Mark ready
      </Button>
    </>
  )
}
