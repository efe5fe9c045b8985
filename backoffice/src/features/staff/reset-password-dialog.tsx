import { zodResolver } from '@hookform/resolvers/zod'
import {
  type PasswordReset,
  passwordResetSchema,
  type StaffAccount,
} from '@second-steep/domain/contracts/staff/account'
import { useForm } from 'react-hook-form'
import { toast } from 'sonner'

import { useResetPassword } from '../../api/staff'
import { FormDialog } from '../../components/form-dialog'
import { NewPasswordField } from './new-password-field'

export function ResetPasswordDialog({
  account,
  onClose,
}: {
  account: StaffAccount
  onClose: () => void
}) {
  const resetPassword = useResetPassword(account.id)
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { password: '' },
  })

  async function submitReset(reset: PasswordReset) {
    await resetPassword.mutateAsync(reset)
    toast.success(`${account.name} has a new password.`)
  }

  return (
    <FormDialog
      form={form}
      size="sm"
      title="Reset password"
      description={`${account.name} will be signed out on every other device.`}
      submitLabel="Reset password"
      onSubmit={submitReset}
      onClose={onClose}
    >
      <NewPasswordField
        error={form.formState.errors.password?.message}
        {...form.register('password')}
      />
    </FormDialog>
  )
}
