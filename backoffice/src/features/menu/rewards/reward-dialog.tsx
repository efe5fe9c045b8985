import { zodResolver } from '@hookform/resolvers/zod'
import type { StaffReward } from '@second-steep/domain/contracts/staff/catalog'
import { rewardUpdateSchema } from '@second-steep/domain/contracts/staff/menu-input'
import { parseTypedInteger } from '@second-steep/domain/number-input'
import { useForm, useWatch } from 'react-hook-form'
import * as z from 'zod'

import { useSaveReward } from '../../../api/menu'
import { TextField } from '../../../components/fields'
import { FormDialog } from '../../../components/form-dialog'
import { StaleFormNotice } from '../../../components/stale-form-notice'
import { describeRequiredSpending } from './required-spending'

const costTextSchema = z
  .string()
  .transform(parseTypedInteger)
  .pipe(rewardUpdateSchema.shape.costCoins)

const rewardFormSchema = rewardUpdateSchema.extend({
  costCoins: costTextSchema,
})

export function RewardDialog({
  reward,
  onClose,
}: {
  reward: StaffReward
  onClose: () => void
}) {
  const latestValues = {
    costCoins: String(reward.costCoins),
    version: reward.version,
  }
  const form = useForm({
    resolver: zodResolver(rewardFormSchema),
    defaultValues: latestValues,
  })
  const save = useSaveReward(reward.id)
  const cost = costTextSchema.safeParse(
    useWatch({ control: form.control, name: 'costCoins' }),
  )

  return (
    <FormDialog
      form={form}
      title={`Cost of a free ${reward.rewardClass}`}
      description="Anyone who has it in their bag sees the new cost before they pay."
      submitLabel="Save cost"
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <StaleFormNotice form={form} latestValues={latestValues} />
      <TextField
        label="Coins"
        inputMode="numeric"
        hint={cost.success ? describeRequiredSpending(cost.data) : undefined}
        error={form.formState.errors.costCoins?.message}
        {...form.register('costCoins')}
      />
    </FormDialog>
  )
}
