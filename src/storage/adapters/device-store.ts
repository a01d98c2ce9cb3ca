import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'

import type { KeyValueStore } from '../key-value-store'

// Android accepts a larger value and then fails every read of it.
const MAX_ANDROID_VALUE_BYTES = 2_000_000

export const deviceStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  async set(key, text) {
    if (
      Platform.OS === 'android' &&
      new TextEncoder().encode(text).length > MAX_ANDROID_VALUE_BYTES
    ) {
      throw new Error(`${key} is too large to store`)
    }
    await AsyncStorage.setItem(key, text)
  },
  remove: (key) => AsyncStorage.removeItem(key),
}
