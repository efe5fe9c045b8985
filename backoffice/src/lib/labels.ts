import type { Order, OrderLine } from '@second-steep/domain/contracts/order'
import type { StaffRole } from '@second-steep/domain/contracts/staff/account'
import type { Mode } from '@second-steep/domain/fulfilment'
import { formatInteger } from '@second-steep/domain/money'

export const ROLE_NAMES: Record<StaffRole, string> = {
  owner: 'Owner',
  barista: 'Barista',
}

export const MODE_NAMES: Record<Mode, string> = {
  pickup: 'Pickup',
  dineIn: 'Dine in',
  downstairs: 'Downstairs',
}

export function formatMode({ mode, tableNumber }: Order): string {
  return tableNumber
    ? `${MODE_NAMES[mode]} · Table ${tableNumber}`
    : MODE_NAMES[mode]
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`
}

export function formatOptions({ options }: OrderLine): string {
  return options.map(({ name }) => name).join(' · ')
}

export function formatLineNames({ lines }: Order): string {
  return lines
    .map(({ qty, name }) => (qty > 1 ? `${qty} × ${name}` : name))
    .join(', ')
}
