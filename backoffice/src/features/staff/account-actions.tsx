import type { StaffAccount } from '@second-steep/domain/contracts/staff/account'
import { useState } from 'react'

import { useUpdateStaffAccount } from '../../api/staff'
import { Button } from '../../components/button'
import { ConfirmDialog } from '../../components/confirm-dialog'
import { useShell } from '../../shell/shell-context'
import { listAccountChanges, type AccountChange } from './account-changes'
import { ResetPasswordDialog } from './reset-password-dialog'

export function AccountActions({ account }: { account: StaffAccount }) {
  const isOwnAccount = useShell().staff.id === account.id
  const updateAccount = useUpdateStaffAccount(account.id)
  const [pendingChange, setPendingChange] = useState<AccountChange | null>(null)
  const [isResetting, setIsResetting] = useState(false)
  const changes = isOwnAccount ? [] : listAccountChanges(account)

  return (
    <div className="flex justify-end gap-1 max-lg:w-60 max-lg:flex-wrap">
      {changes.map((change) => (
        <Button
          key={change.confirmLabel}
          variant="plain"
          onClick={() => setPendingChange(change)}
        >
          {change.confirmLabel}
        </Button>
      ))}
      {!account.isDisabled && (
        <Button variant="secondary" onClick={() => setIsResetting(true)}>
          Reset password
        </Button>
      )}
      {pendingChange && (
        <ConfirmDialog
          {...pendingChange}
          onConfirm={() => updateAccount.mutateAsync(pendingChange.update)}
          onClose={() => setPendingChange(null)}
        />
      )}
      {isResetting && (
        <ResetPasswordDialog
          account={account}
          onClose={() => setIsResetting(false)}
        />
      )}
    </div>
  )
}
