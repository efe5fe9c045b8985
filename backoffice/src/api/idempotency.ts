import { nanoid } from 'nanoid'
import { useState } from 'react'

/**
 * One key for as long as the calling form is mounted, so that submitting it
 * again after a lost response creates nothing twice.
 */
export function useIdempotencyHeaders() {
  const [idempotencyKey] = useState(() => nanoid())
  return { 'Idempotency-Key': idempotencyKey }
}
