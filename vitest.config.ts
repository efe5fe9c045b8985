import { availableParallelism } from 'node:os'

import { defineConfig } from 'vitest/config'

// Keeps a run within PostgreSQL's default limit of 100 connections.
const MAX_WORKERS = 4

export default defineConfig({
  test: {
    maxWorkers: Math.min(MAX_WORKERS, availableParallelism()),
    projects: [
      { test: { name: 'domain', include: ['domain/test/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts', 'test/dev/**/*.test.ts'],
          globalSetup: 'test/support/global-setup.ts',
          restoreMocks: true,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 20 } },
        },
      },
    ],
  },
})
