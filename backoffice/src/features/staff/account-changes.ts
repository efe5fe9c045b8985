import type {
  StaffAccount,
  StaffAccountUpdate,
  StaffRole,
} from '@second-steep/domain/contracts/staff/account'

export const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  barista:
    'A barista runs the kitchen and the counter, finds orders and marks items sold out.',
  owner:
    'An owner can do everything, including refunds, prices, reports and staff.',
}

export interface AccountChange {
  update: StaffAccountUpdate
  title: string
  description: string
  confirmLabel: string
  isDestructive?: boolean
}

export function listAccountChanges({
  name,
  role,
  isDisabled,
}: StaffAccount): AccountChange[] {
  if (isDisabled) {
    return [
      {
        update: { isDisabled: false },
        title: `Enable ${name}?`,
        description: `They can sign in again as ${role}, with their old password.`,
        confirmLabel: 'Enable',
      },
    ]
  }
  const otherRole = role === 'owner' ? 'barista' : 'owner'
  return [
    {
      update: { role: otherRole },
      title: `Change ${name} to ${otherRole}?`,
      description: ROLE_DESCRIPTIONS[otherRole],
      confirmLabel: `Make ${otherRole}`,
    },
    {
      update: { isDisabled: true },
      title: `Disable ${name}?`,
      description:
        "They are signed out everywhere and can't sign in again. Their entries stay in the log.",
      confirmLabel: 'Disable',
      isDestructive: true,
    },
  ]
}
