import type { Page } from '@playwright/test'

const POLL_INTERVAL_MS = 200

/** Resolves when the HTML of `page` is identical in two consecutive polls. */
export async function waitForStableDom(page: Page): Promise<void> {
  let previousHtml: string
  let html = await page.content()
  do {
    previousHtml = html
    await page.waitForTimeout(POLL_INTERVAL_MS)
    html = await page.content()
  } while (html !== previousHtml)
}
