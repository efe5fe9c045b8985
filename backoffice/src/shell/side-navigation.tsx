import { cx } from 'class-variance-authority'
import { useState } from 'react'
import {
  IoBarChartOutline,
  IoBarcodeOutline,
  IoCafeOutline,
  IoFlameOutline,
  IoLogOutOutline,
  IoPeopleOutline,
  IoReceiptOutline,
  IoStorefrontOutline,
} from 'react-icons/io5'
import { NavLink } from 'react-router'

import { useFailedRefundCount } from '../api/orders'
import { useSignOut } from '../api/session'
import { Avatar } from '../components/avatar'
import { BrandMark } from '../components/brand-mark'
import { ConfirmDialog } from '../components/confirm-dialog'
import { ROLE_NAMES } from '../lib/labels'
import { useShell } from './shell-context'

const STAFF_LINKS = [
  { path: '/kitchen', label: 'Kitchen', Icon: IoFlameOutline },
  { path: '/counter', label: 'Counter', Icon: IoBarcodeOutline },
  { path: '/orders', label: 'Orders', Icon: IoReceiptOutline },
  { path: '/menu', label: 'Menu', Icon: IoCafeOutline },
]

const OWNER_LINKS = [
  ...STAFF_LINKS,
  { path: '/locations', label: 'Locations', Icon: IoStorefrontOutline },
  { path: '/reports', label: 'Reports', Icon: IoBarChartOutline },
  { path: '/staff', label: 'Staff', Icon: IoPeopleOutline },
]

const ITEM_CLASSES =
  'pressable relative flex h-[60px] shrink-0 flex-col items-center justify-center gap-1 rounded-card text-xs font-semibold text-on-matcha-muted hover:bg-matcha-fill hover:text-on-matcha focus-visible:outline-on-matcha-accent aria-[current=page]:bg-accent aria-[current=page]:text-on-accent xl:h-12 xl:flex-row xl:justify-start xl:gap-3 xl:rounded-full xl:px-4 xl:text-[15px]'

interface CountBadgeProps {
  count: number
  /** Read after `count` by screen readers. */
  label: string
  className: string
}

function CountBadge({ count, label, className }: CountBadgeProps) {
  if (count === 0) return null
  return (
    <span
      className={cx(
        'absolute right-0.5 top-0.5 grid h-6 min-w-6 place-items-center rounded-full px-1.5 text-xs font-bold xl:right-3 xl:top-3',
        className,
      )}
    >
      {count}
      <span className="sr-only"> {label}</span>
    </span>
  )
}

/** An icon rail on a tablet, and a full sidebar from 1280 px. */
export function SideNavigation({ newOrderCount }: { newOrderCount: number }) {
  const { staff, isOwner } = useShell()
  const signOut = useSignOut()
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false)
  const failedRefundCount = useFailedRefundCount()

  return (
    <aside className="my-3 ml-3 flex w-[88px] shrink-0 flex-col gap-1 overflow-y-auto rounded-feature bg-matcha p-2 text-on-matcha xl:w-56 xl:p-3">
      <div className="flex items-center justify-center gap-3 pb-4 pt-2 xl:justify-start xl:px-2">
        <BrandMark size={40} />
        <p className="hidden text-[17px] font-bold leading-tight xl:block">
          Second Steep
          <span className="block text-xs font-medium text-on-matcha-muted">
            Back office
          </span>
        </p>
      </div>
      <nav aria-label="Main" className="flex flex-1 flex-col gap-1">
        {(isOwner ? OWNER_LINKS : STAFF_LINKS).map(({ path, label, Icon }) => (
          <NavLink key={path} to={path} className={ITEM_CLASSES}>
            <Icon aria-hidden size={22} />
            {label}
            {path === '/kitchen' && (
              <CountBadge
                count={newOrderCount}
                label="new"
                className="bg-on-matcha text-matcha"
              />
            )}
            {path === '/orders' && (
              <CountBadge
                count={failedRefundCount}
                label="with a failed refund"
                className="bg-danger text-card"
              />
            )}
          </NavLink>
        ))}
      </nav>
      <div
        title={staff.name}
        className="relative flex items-center justify-center gap-3 border-t border-matcha-fill pb-1 pt-3 xl:justify-start xl:px-2"
      >
        <Avatar name={staff.name} />
        <div className="sr-only min-w-0 xl:not-sr-only">
          <p className="truncate text-sm font-semibold">{staff.name}</p>
          <p className="text-xs text-on-matcha-muted">
            {ROLE_NAMES[staff.role]}
          </p>
        </div>
      </div>
      <button
        type="button"
        onClick={() => setIsConfirmingSignOut(true)}
        className={ITEM_CLASSES}
      >
        <IoLogOutOutline aria-hidden size={22} />
        Sign out
      </button>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out?"
          description="This device won't show new orders or chime until someone signs in."
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          isDestructive
          onConfirm={() => signOut.mutateAsync()}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </aside>
  )
}
