import { randomUUID } from 'node:crypto'

import { createStores } from '../src/features/stores/create-stores'
import { en } from '../src/i18n/en'
import { createMemoryStore } from './memory-store'

export function createServices(overrides = {}) {
  return {
    storage: createMemoryStore(),
    files: { pick: async () => null, shareJson: jest.fn() },
    adBanner: { load: async () => null },
    consent: { check: async () => ({ adsAllowed: true, form: 'none' }) },
    device: { language: 'en', appVersion: '1.0.0', newUuid: randomUUID, hideSplash: jest.fn() },
    ...overrides,
  }
}

export function createPickedFile(content) {
  const bytes = new Uint8Array(Buffer.from(content))
  return { sizeBytes: bytes.length, read: async () => bytes }
}

/** The app's stores with no screen, under fake timers. */
export async function launch(storage = createMemoryStore()) {
  const services = createServices({ storage })
  const stores = createStores(services)
  void stores.load()
  await jest.advanceTimersByTimeAsync(0)
  return {
    ...stores,
    services,
    toasts: () => stores.feedback.getState().toasts.map(({ message }) => message(en)),
    dialogs: () => stores.feedback.getState().dialogs.map(({ question }) => question(en)),
    idsIn: (name) => [...stores.documents[name].getState().keys()],
    /** As after the app is killed: only what has reached the storage is there. */
    restart: () => launch(createMemoryStore(Object.fromEntries(storage.entries))),
  }
}
