import { test as base, expect } from '@playwright/test'

import { serve } from '../../scripts/browser/serve'

export { expect }

/** Every test runs on the web export, and fails on a page error or a request to any other host. */
export const test = base.extend({
  site: [
    async ({ browserName }, provide) => {
      expect(browserName).toBe('chromium')
      const site = await serve()
      await provide(site)
      site.close()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
  page: async ({ page, site }, provide) => {
    const faults = []
    page.on('pageerror', (error) => faults.push(error.message))
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()))
    await page.route(
      (url) => url.origin !== site.url,
      (route) => faults.push(route.request().url()) && route.abort(),
    )
    await provide(page)
    expect(faults).toEqual([])
  },
})
