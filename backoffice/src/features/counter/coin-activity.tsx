import type { CounterMember } from '@second-steep/domain/contracts/staff/counter'
import type { LedgerReason } from '@second-steep/domain/ledger-reasons'
import { formatInteger } from '@second-steep/domain/money'
import { cx } from 'class-variance-authority'
import { useState } from 'react'

import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { CafeTime } from '../../shell/cafe-time'
import { useShell } from '../../shell/shell-context'
import { AdjustCoinsDialog } from './adjust-coins-dialog'

const REASON_NAMES: Record<LedgerReason, string> = {
  orderEarned: 'App order',
  counterPurchase: 'Till purchase',
  rewardRedeemed: 'Reward',
  giftSent: 'Gift sent',
  giftReceived: 'Gift received',
  referralBonus: 'Referral bonus',
  rewardReturned: 'Reward returned',
  earningsReversed: 'Order refunded',
  giftExpired: 'Gift returned',
  staffAdjustment: 'Adjustment',
  accountDeleted: 'Account deleted',
}

export function CoinActivity({ member }: { member: CounterMember }) {
  const { isOwner } = useShell()
  const [isAdjusting, setIsAdjusting] = useState(false)

  return (
    <Card
      title="Recent coins"
      actions={
        isOwner && (
          <Button
            variant="ghost"
            className="-my-2 -mr-3"
            onClick={() => setIsAdjusting(true)}
          >
            Adjust coins
          </Button>
        )
      }
    >
      {member.activity.length === 0 && (
        <p className="text-sm text-muted">
          Their first purchase will show here.
        </p>
      )}
      <ul className="flex flex-col gap-3 text-sm">
        {member.activity.map(({ id, reason, delta, createdAt }) => (
          <li key={id} className="flex gap-3">
            <span className="flex-1 font-medium">{REASON_NAMES[reason]}</span>
            <span className="text-muted">
              <CafeTime timestamp={createdAt} />
            </span>
            <span
              className={cx(
                'min-w-14 text-right font-bold',
                delta > 0 && 'text-success',
              )}
            >
              {delta > 0 && '+'}
              {formatInteger(delta)}
            </span>
          </li>
        ))}
      </ul>
      {isAdjusting && (
        <AdjustCoinsDialog
          member={member}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </Card>
  )
}
