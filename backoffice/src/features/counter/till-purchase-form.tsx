import { zodResolver } from '@hookform/resolvers/zod'
import { calculateCoinsEarned } from '@second-steep/domain/coins'
import {
  type CounterMember,
  tillPurchaseFormSchema,
} from '@second-steep/domain/contracts/staff/counter'
import { formatCents } from '@second-steep/domain/money'
import { useForm, useWatch } from 'react-hook-form'

import { useCreditPurchase } from '../../api/members'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { TextField } from '../../components/fields'
import { Notice } from '../../components/notice'
import { createSubmitHandler } from '../../lib/form-submit'
import { formatCount } from '../../lib/labels'

interface TillPurchaseFormProps {
  member: CounterMember
  locationId: string
}

/** A scan goes to the scan field only while no other field has the focus. */
function releaseFocus(): void {
  if (document.activeElement instanceof HTMLElement)
    document.activeElement.blur()
}

export function TillPurchaseForm({
  member,
  locationId,
}: TillPurchaseFormProps) {
  const credit = useCreditPurchase(member.id)
  const form = useForm({
    resolver: zodResolver(tillPurchaseFormSchema),
    defaultValues: { amountCents: '', receiptNumber: '' },
  })
  const { errors, isDirty, isSubmitting } = form.formState
  const amountText = useWatch({ control: form.control, name: 'amountCents' })
  const amountCents =
    tillPurchaseFormSchema.shape.amountCents.safeParse(amountText).data

  const handleSubmit = createSubmitHandler(form, async (purchase) => {
    await credit.mutateAsync({ ...purchase, locationId })
    releaseFocus()
    form.reset()
  })

  return (
    <Card
      title="Till purchase"
      description={`Earns coins on up to ${formatCents(member.remainingTillCents)} more today.`}
    >
      <form noValidate onSubmit={handleSubmit} className="flex flex-col gap-4">
        <div className="grid grid-cols-2 gap-3">
          <TextField
            label="Amount"
            prefix="$"
            inputMode="decimal"
            hint="Before tax and tip"
            error={errors.amountCents?.message}
            {...form.register('amountCents')}
          />
          <TextField
            label="Receipt number"
            error={errors.receiptNumber?.message}
            {...form.register('receiptNumber')}
          />
        </div>
        {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
        {credit.isSuccess && !isDirty && (
          <Notice tone="success">
            Added {formatCount(credit.data.data.coinsEarned, 'coin')} for
            receipt {credit.variables.receiptNumber}.
          </Notice>
        )}
        <Button type="submit" size="lg" isLoading={isSubmitting}>
          Add{' '}
          {amountCents
            ? formatCount(
                calculateCoinsEarned(amountCents, member.tier),
                'coin',
              )
            : 'coins'}
        </Button>
      </form>
    </Card>
  )
}
