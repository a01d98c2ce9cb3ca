import { defineConfig } from '@playwright/test'

import { chromiumOptions } from './scripts/browser/chromium'
import { PHONE_VIEWPORT } from './scripts/browser/phone-options'

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en',
    actionTimeout: 15_000,
  },
})
