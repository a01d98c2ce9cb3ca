import once from 'lodash/once'
import type { ReactElement } from 'react'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ConsentState, Services } from '../../native/services'
import type { Feedback } from '../feedback/store'

export interface AdsState extends ConsentState {
  view: ReactElement | null
  /** Never rejects: whatever goes wrong, the app simply has no banner. */
  start: () => Promise<void>
  openConsentForm: () => Promise<void>
}

export function createAds({ adBanner, consent }: Services, feedback: Feedback): StoreApi<AdsState> {
  return createStore<AdsState>((set) => {
    const loadBanner = once(async () => set({ view: await adBanner.load().catch(() => null) }))

    function follow(state: ConsentState): void {
      set(state)
      if (state.adsAllowed) void loadBanner()
    }

    return {
      view: null,
      adsAllowed: false,
      form: 'none',
      start: () => consent.check().then(follow, () => undefined),
      openConsentForm: () =>
        consent
          .openForm()
          .then(follow, () => feedback.getState().toast((t) => t.more.consentFailed)),
    }
  })
}
