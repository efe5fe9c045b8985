import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

import { getLaunchOptions } from './test/browser/support/chromium'

// Keeps a run within PostgreSQL's default limit of 100 connections.
const MAX_WORKERS = 4

export default defineConfig({
  projects: [
    { name: 'journeys', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
  ],
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(1, Math.min(MAX_WORKERS, availableParallelism() - 1)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
})
