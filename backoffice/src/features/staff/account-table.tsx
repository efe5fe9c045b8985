import type { StaffAccount } from '@second-steep/domain/contracts/staff/account'

import { Avatar } from '../../components/avatar'
import { Badge } from '../../components/badge'
import { type Column, Table } from '../../components/table'
import { ROLE_NAMES } from '../../lib/labels'
import { AccountActions } from './account-actions'

const COLUMNS: Column<StaffAccount>[] = [
  {
    header: 'Person',
    className: 'w-full max-w-0',
    renderCell: ({ name, email }) => (
      <div className="flex items-center gap-3 py-1.5">
        <Avatar name={name} />
        <div className="min-w-0">
          <p className="truncate text-[15px] font-semibold">{name}</p>
          <p className="truncate text-muted">{email}</p>
        </div>
      </div>
    ),
  },
  {
    header: 'Role',
    renderCell: ({ role, isDisabled }) =>
      isDisabled ? (
        <Badge tone="danger">Disabled</Badge>
      ) : (
        <Badge tone={role === 'owner' ? 'success' : 'neutral'}>
          {ROLE_NAMES[role]}
        </Badge>
      ),
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    renderCell: (account) => <AccountActions account={account} />,
  },
]

export function AccountTable({ accounts }: { accounts: StaffAccount[] }) {
  return (
    <Table
      label="Team"
      columns={COLUMNS}
      rows={accounts}
      getRowKey={({ id }) => id}
    />
  )
}
