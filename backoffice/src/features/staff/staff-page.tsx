import { useState } from 'react'
import { IoAdd, IoPerson } from 'react-icons/io5'
import { useSearchParams } from 'react-router'

import { useStaffAccountsQuery } from '../../api/staff'
import { Button } from '../../components/button'
import { Page } from '../../components/page'
import { PillSelect } from '../../components/pill-select'
import { Pills } from '../../components/pills'
import { QueryView } from '../../components/query-view'
import { AccountTable } from './account-table'
import { AddAccountDialog } from './add-account-dialog'
import { AuditLog } from './audit-log'

const VIEWS = [
  { value: 'team', label: 'Team' },
  { value: 'log', label: 'Activity log' },
]

export function StaffPage() {
  const [searchParams, setSearchParams] = useSearchParams()
  const view = searchParams.get('view') === 'log' ? 'log' : 'team'
  const accountsQuery = useStaffAccountsQuery()
  const [isAdding, setIsAdding] = useState(false)
  const [staffId, setStaffId] = useState('')
  const accountOptions = (accountsQuery.data ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }))

  return (
    <Page
      title="Staff"
      actions={
        <Button icon={IoAdd} onClick={() => setIsAdding(true)}>
          Add a person
        </Button>
      }
    >
      <div className="flex flex-wrap justify-between gap-3">
        <Pills
          label="View"
          options={VIEWS}
          value={view}
          onChange={(view) => setSearchParams({ view })}
        />
        {view === 'log' && (
          <PillSelect
            label="Person"
            icon={IoPerson}
            options={[{ value: '', label: 'Everyone' }, ...accountOptions]}
            value={staffId}
            onChange={setStaffId}
          />
        )}
      </div>
      {view === 'log' ? (
        <AuditLog staffId={staffId || undefined} />
      ) : (
        <QueryView query={accountsQuery}>
          {(accounts) => <AccountTable accounts={accounts} />}
        </QueryView>
      )}
      {isAdding && <AddAccountDialog onClose={() => setIsAdding(false)} />}
    </Page>
  )
}
