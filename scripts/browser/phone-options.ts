import type { BrowserContextOptions } from '@playwright/test'

export const PHONE_VIEWPORT = { width: 390, height: 844 }

/** Returns the options of a phone-sized page with `storageEntries` in the local storage of `origin`. */
export function createPhoneOptions(
  origin: string,
  storageEntries: Record<string, string>,
): BrowserContextOptions {
  const localStorage = Object.entries(storageEntries).map(([name, value]) => ({ name, value }))
  return {
    viewport: PHONE_VIEWPORT,
    locale: 'en',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  }
}
