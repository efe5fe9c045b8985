import { TIER_NAMES } from '@second-steep/domain/coins'
import type { CounterMember } from '@second-steep/domain/contracts/staff/counter'
import { formatInteger } from '@second-steep/domain/money'
import { IoClose } from 'react-icons/io5'

import { IconButton } from '../../components/button'
import { CoinAmount } from '../../components/coin-amount'

export function MemberCard({
  member,
  onDone,
}: {
  member: CounterMember
  onDone: () => void
}) {
  return (
    <section
      aria-label="Member"
      className="flex flex-col justify-between rounded-feature bg-matcha p-5 text-on-matcha"
    >
      <div className="flex items-start justify-between gap-3">
        <div className="min-w-0">
          <h2 className="break-words text-[22px] font-bold leading-tight">
            {member.name || member.phone}
          </h2>
          <p className="mt-1 text-sm text-on-matcha-muted">
            {member.name ? member.phone : 'No name given'}
          </p>
        </div>
        <IconButton
          variant="brand"
          icon={IoClose}
          label="Next customer"
          className="-mr-2 -mt-2 focus-visible:outline-on-matcha-accent"
          onClick={onDone}
        />
      </div>
      <div className="mt-4 flex flex-wrap items-center gap-3 border-t border-matcha-fill pt-4">
        <CoinAmount coins={member.coinBalance} />
        <div className="text-right">
          <p className="font-semibold text-on-matcha-accent">
            {TIER_NAMES[member.tier]}
          </p>
          <p className="text-[13px] text-on-matcha-muted">
            {formatInteger(member.lifetimeCoins)} lifetime
          </p>
        </div>
      </div>
    </section>
  )
}
