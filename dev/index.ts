import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { Platform } from 'react-native'

import { App } from '../src/App'
import { createDevice } from '../src/native/adapters/device'
import { deviceFiles } from '../src/native/adapters/device-files'
import type { Services } from '../src/native/services'
import { deviceStore } from '../src/storage/adapters/device-store'
import { browserFiles } from './browser-files'
import { createStandInAds } from './stand-in-ads'

const isBrowser = Platform.OS === 'web'
const bannerInAddress = isBrowser ? new URLSearchParams(location.search).get('banner') : null

const services: Services = {
  storage: deviceStore,
  files: isBrowser ? browserFiles : deviceFiles,
  device: createDevice(),
  ...createStandInAds(bannerInAddress ?? process.env.EXPO_PUBLIC_BANNER),
}

registerRootComponent(() => createElement(App, { services }))
