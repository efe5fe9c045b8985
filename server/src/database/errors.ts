import pg from 'pg'

// Connection exceptions, exhausted resources, shutdown, connections disallowed.
const UNAVAILABLE_SQLSTATE = /^(08|53|57P|55000)/
const SOCKET_SYSCALLS = new Set(['connect', 'read', 'write', 'getaddrinfo'])

// pg and Kysely raise these as plain errors, without a code.
const CONNECTION_MESSAGE =
  /^Connection terminated|when trying to connect|is not queryable|discarded/

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(error.code ?? '')
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseUnavailable)
  }
  if (!(error instanceof Error)) return false
  return (
    ('syscall' in error && SOCKET_SYSCALLS.has(String(error.syscall))) ||
    CONNECTION_MESSAGE.test(error.message)
  )
}

/** SQLSTATE class 22: a value that its column cannot represent. */
export function isDataException(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^22/.test(error.code ?? '')
}
