import { availableParallelism } from 'node:os'

import { defineConfig } from 'vitest/config'

// Keeps a run within PostgreSQL's default limit of 100 connections.
const MAX_WORKERS = 4

const DATABASE_TEST_OPTIONS = {
  globalSetup: 'test/support/global-setup.ts',
  restoreMocks: true,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 30_000, interval: 20 } },
}

export default defineConfig({
  test: {
    maxWorkers: Math.min(MAX_WORKERS, availableParallelism()),
    projects: [
      { test: { name: 'domain', include: ['domain/test/**/*.test.ts'] } },
      {
        test: {
          name: 'adapters',
          include: ['test/adapters/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          ...DATABASE_TEST_OPTIONS,
          name: 'server',
          include: [
            'server/test/**/*.test.ts',
            'test/{dev,release}/**/*.test.ts',
          ],
        },
      },
      {
        test: {
          ...DATABASE_TEST_OPTIONS,
          name: 'drills',
          include: ['test/drills/*.test.ts'],
          testTimeout: process.env.DRILL_FORM === 'long' ? 900_000 : 180_000,
        },
      },
    ],
  },
})
