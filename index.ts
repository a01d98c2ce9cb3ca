import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { Platform } from 'react-native'

import { App } from './src/App'
import { createAdMob } from './src/native/adapters/admob'
import { createDevice } from './src/native/adapters/device'
import { deviceFiles } from './src/native/adapters/device-files'
import type { Services } from './src/native/services'
import { deviceStore } from './src/storage/adapters/device-store'

const services: Services = {
  storage: deviceStore,
  files: deviceFiles,
  device: createDevice(),
  ...createAdMob(
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_ADMOB_IOS_UNIT_ID
      : process.env.EXPO_PUBLIC_ADMOB_ANDROID_UNIT_ID,
  ),
}

registerRootComponent(() => createElement(App, { services }))
