import { zodResolver } from '@hookform/resolvers/zod'
import {
  type NewStaffAccount,
  newStaffAccountSchema,
} from '@second-steep/domain/contracts/staff/account'
import { useForm, useWatch } from 'react-hook-form'

import { useAddStaffAccount } from '../../api/staff'
import { ChoiceList } from '../../components/choice-list'
import { TextField } from '../../components/fields'
import { FormDialog } from '../../components/form-dialog'
import { ROLE_NAMES } from '../../lib/labels'
import { ROLE_DESCRIPTIONS } from './account-changes'
import { NewPasswordField } from './new-password-field'

export function AddAccountDialog({ onClose }: { onClose: () => void }) {
  const addAccount = useAddStaffAccount()
  const form = useForm<NewStaffAccount>({
    resolver: zodResolver(newStaffAccountSchema),
    defaultValues: { name: '', email: '', role: 'barista', password: '' },
  })
  const { errors } = form.formState
  const selectedRole = useWatch({ control: form.control, name: 'role' })

  return (
    <FormDialog
      form={form}
      title="Add a person"
      description="They sign in with this email and password."
      submitLabel="Add person"
      onSubmit={addAccount.mutateAsync}
      onClose={onClose}
    >
      <TextField
        label="Name"
        error={errors.name?.message}
        {...form.register('name')}
      />
      <TextField
        label="Email"
        type="email"
        error={errors.email?.message}
        {...form.register('email')}
      />
      <ChoiceList
        label="Role"
        type="radio"
        hint={ROLE_DESCRIPTIONS[selectedRole]}
        choices={ROLE_NAMES}
        registration={form.register('role')}
      />
      <NewPasswordField
        error={errors.password?.message}
        {...form.register('password')}
      />
    </FormDialog>
  )
}
