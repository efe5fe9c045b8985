import { afterAll, expect, test, vi } from 'vitest'

import { completeDatabaseUrl } from '../../dev/server/local-database'

vi.stubEnv('PGHOST', 'local').stubEnv('PGUSER', 'mina')
afterAll(() => vi.unstubAllEnvs())

test.each([
  ['postgresql:///cafe', 'postgresql:///cafe?host=local&user=mina'],
  ['postgresql:///cafe?host=db', 'postgresql:///cafe?host=db&user=mina'],
  ['postgresql://theo@/cafe', 'postgresql://theo@/cafe?host=local'],
  ['postgresql://theo:pw@db:5433/cafe', 'postgresql://theo:pw@db:5433/cafe'],
])('%s is completed as %s', (databaseUrl, expected) => {
  expect(completeDatabaseUrl(databaseUrl)).toBe(expected)
})
