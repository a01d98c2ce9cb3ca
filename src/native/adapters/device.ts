import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'

import { LANGUAGES } from '../../types/language'
import type { Device } from '../services'

const LONGEST_SPLASH_MS = 4000

/** Call it at module scope: it holds the splash, and lifts it in the end even if React never starts. */
export function createDevice(): Device {
  void preventAutoHideAsync()
  setTimeout(hide, LONGEST_SPLASH_MS)

  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  )
  return {
    language: spoken[0] ?? 'en',
    appVersion: Constants.expoConfig?.version ?? '',
    newUuid: randomUUID,
    hideSplash: hide,
  }
}
