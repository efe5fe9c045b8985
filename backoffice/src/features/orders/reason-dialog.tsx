import { zodResolver } from '@hookform/resolvers/zod'
import {
  type Order,
  orderReasonSchema,
} from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import { useForm } from 'react-hook-form'

import { useOrderAction } from '../../api/orders'
import { Button } from '../../components/button'
import { TextField } from '../../components/fields'
import { FormDialog } from '../../components/form-dialog'
import { formatCount } from '../../lib/labels'

const REVERSALS = {
  cancel: {
    verb: 'Cancel',
    suggestions: [
      'An item has sold out',
      "We're too busy right now",
      "We're closing",
      'Cancelled at your request',
    ],
  },
  refund: {
    verb: 'Refund',
    suggestions: [
      'We made the wrong order',
      "It wasn't up to standard",
      'The wait was too long',
    ],
  },
}

interface ReasonDialogProps {
  type: keyof typeof REVERSALS
  order: Order
  onSuccess?: () => void
  onClose: () => void
}

function describeOutcome({ type, order }: ReasonDialogProps): string {
  const returnedValues = [
    order.totalCents > 0 && formatCents(order.totalCents),
    order.coinsSpent > 0 && formatCount(order.coinsSpent, 'coin'),
  ].filter(Boolean)
  return [
    returnedValues.length > 0 &&
      `The customer gets ${returnedValues.join(' and ')} back.`,
    type === 'refund' &&
      order.coinsEarned > 0 &&
      `They lose the ${formatCount(order.coinsEarned, 'coin')} it earned.`,
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ')
}

/** Cancels or refunds an order, with a reason that the customer reads. */
export function ReasonDialog(props: ReasonDialogProps) {
  const { type, order, onSuccess, onClose } = props
  const { verb, suggestions } = REVERSALS[type]
  const orderAction = useOrderAction(order.id)
  const form = useForm({
    resolver: zodResolver(orderReasonSchema),
    defaultValues: { reason: '' },
  })

  return (
    <FormDialog
      form={form}
      title={`${verb} order ${order.number}?`}
      description={describeOutcome(props)}
      submitLabel={`${verb} order`}
      cancelLabel="Go back"
      isDestructive
      onSubmit={({ reason }) =>
        orderAction.mutateAsync({ type, reason }, { onSuccess })
      }
      onClose={onClose}
    >
      <div
        role="group"
        aria-label="Suggestions"
        className="flex flex-wrap gap-2"
      >
        {suggestions.map((reason) => (
          <Button
            key={reason}
            variant="secondary"
            onClick={() =>
              form.setValue('reason', reason, { shouldValidate: true })
            }
          >
            {reason}
          </Button>
        ))}
      </div>
      <TextField
        label="Reason"
        hint="The customer sees this."
        error={form.formState.errors.reason?.message}
        {...form.register('reason')}
      />
    </FormDialog>
  )
}
