import type { ReactElement } from 'react'

import type { KeyValueStore } from '../storage/key-value-store'
import type { Language } from '../types/language'

export interface AdBanner {
  /** Resolves to the banner's view, or to nothing when there is no ad. */
  load: () => Promise<ReactElement | null>
}

export interface ConsentState {
  adsAllowed: boolean
  /** `due`: required here and not yet given. `answered`: the player may change the answer. */
  form: 'none' | 'due' | 'answered'
}

export interface Consent {
  /** Never opens the form. */
  check: () => Promise<ConsentState>
  openForm: () => Promise<ConsentState>
}

export interface PickedFile {
  sizeBytes: number
  read: () => Promise<Uint8Array>
}

export interface Files {
  /** Null when the player cancels. */
  pick: () => Promise<PickedFile | null>
  shareJson: (fileName: string, text: string) => Promise<void>
}

export interface Device {
  language: Language
  appVersion: string
  newUuid: () => string
  hideSplash: () => void
}

/** All that the app takes from outside itself. Each entry point hands in its own. */
export interface Services {
  storage: KeyValueStore
  files: Files
  adBanner: AdBanner
  consent: Consent
  device: Device
}
