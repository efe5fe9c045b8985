import { zodResolver } from '@hookform/resolvers/zod'
import {
  adjustmentFormSchema,
  type CounterMember,
} from '@second-steep/domain/contracts/staff/counter'
import { useForm } from 'react-hook-form'

import { useAdjustCoins } from '../../api/members'
import { TextField } from '../../components/fields'
import { FormDialog } from '../../components/form-dialog'
import { formatCount } from '../../lib/labels'

export function AdjustCoinsDialog({
  member,
  onClose,
}: {
  member: CounterMember
  onClose: () => void
}) {
  const adjustCoins = useAdjustCoins(member.id)
  const form = useForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: { delta: '', reason: '' },
  })
  const { errors } = form.formState

  return (
    <FormDialog
      form={form}
      size="sm"
      title="Adjust coins"
      description={`${member.name || member.phone} has ${formatCount(member.coinBalance, 'coin')}. An adjustment doesn't change their tier.`}
      submitLabel="Adjust coins"
      onSubmit={adjustCoins.mutateAsync}
      onClose={onClose}
    >
      <TextField
        label="Change"
        suffix="coins"
        hint="50 adds coins, and -50 takes them away."
        error={errors.delta?.message}
        {...form.register('delta')}
      />
      <TextField
        label="Reason"
        hint="The member sees this in their coin activity."
        error={errors.reason?.message}
        {...form.register('reason')}
      />
    </FormDialog>
  )
}
