import { zodResolver } from '@hookform/resolvers/zod'
import {
  type Order,
  prepTimeSchema,
} from '@second-steep/domain/contracts/order'
import { parseTypedInteger } from '@second-steep/domain/number-input'
import { useForm } from 'react-hook-form'
import * as z from 'zod'

import { useOrderAction } from '../../api/orders'
import { TextField } from '../../components/fields'
import { FormDialog } from '../../components/form-dialog'

const formSchema = z.object({
  prepMinutes: z.preprocess(
    parseTypedInteger,
    prepTimeSchema.shape.prepMinutes,
  ),
})

export function PrepTimeDialog({
  order,
  onClose,
}: {
  order: Order
  onClose: () => void
}) {
  const orderAction = useOrderAction(order.id)
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { prepMinutes: '' },
  })

  return (
    <FormDialog
      form={form}
      size="sm"
      title={`Prep time for order ${order.number}`}
      description="The customer's countdown starts from this."
      submitLabel="Set time"
      onSubmit={({ prepMinutes }) =>
        orderAction.mutateAsync({
          type: 'prepare',
          prepMinutes,
          expectedStatus: order.status,
        })
      }
      onClose={onClose}
    >
      <TextField
        label="Minutes from now"
        inputMode="numeric"
        suffix="min"
        error={form.formState.errors.prepMinutes?.message}
        {...form.register('prepMinutes')}
      />
    </FormDialog>
  )
}
