import { areHashesEqual, createKeyedHash } from '../accounts/keyed-hash'
import type { Settings } from '../settings'

/** A ticket grants one member's pass only. It is reusable, as browsers may fetch twice. */
export function createPassTicket(
  settings: Settings,
  userId: string,
  expiresAt: Date,
): string {
  const payload = `${userId}.${expiresAt.getTime()}`
  return `${payload}.${createKeyedHash(settings, 'passTicket', payload)}`
}

/** Returns the user id of an authentic, unexpired ticket, else null. */
export function verifyPassTicket(
  settings: Settings,
  ticket: string,
  now: Date,
): string | null {
  const [userId = '', expiresAtMs] = ticket.split('.')
  const expiresAt = new Date(Number(expiresAtMs))
  const isAuthentic = areHashesEqual(
    ticket,
    createPassTicket(settings, userId, expiresAt),
  )
  return isAuthentic && expiresAt > now ? userId : null
}
