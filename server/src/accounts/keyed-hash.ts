import { createHmac, timingSafeEqual } from 'node:crypto'

import type { Settings } from '../settings'

/** Phone numbers and codes are too few for an unkeyed hash to conceal them. */
export function createKeyedHash(
  { HASH_SECRET }: Settings,
  purpose: 'phone' | 'address' | 'signInCode' | 'passTicket',
  value: string,
): string {
  return createHmac('sha256', HASH_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url')
}

/** Compares in constant time. */
export function areHashesEqual(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual)
  const expectedBytes = Buffer.from(expected)
  return (
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes)
  )
}
