import { defineConfig } from '@playwright/test'

import { chromiumOptions } from './scripts/browser/chromium'

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en',
    actionTimeout: 15_000,
  },
})
