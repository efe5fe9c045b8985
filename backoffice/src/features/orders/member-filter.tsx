import { IoClose } from 'react-icons/io5'

import { useMemberQuery } from '../../api/members'
import { Button } from '../../components/button'

export function MemberFilter({
  memberId,
  onClear,
}: {
  memberId: string
  onClear: () => void
}) {
  const { data: member } = useMemberQuery(memberId)
  return (
    <Button
      variant="brand"
      icon={IoClose}
      title="Show everyone's orders"
      onClick={onClear}
    >
      Only {member?.name || member?.phone || 'one member'}
    </Button>
  )
}
