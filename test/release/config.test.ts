import { execSync } from 'node:child_process'

function resolveConfig(env = {}) {
  const output = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })
  const config = JSON.parse(output)
  const { android, ios } = config._internal.modResults
  const { manifest } = android.manifest
  const adEntry = manifest.application[0]['meta-data'].find(({ $ }) =>
    $['android:name'].endsWith('ads.APPLICATION_ID'),
  )
  return {
    config,
    manifest,
    infoPlist: ios.infoPlist,
    adAppIds: [adEntry.$['android:value'], ios.infoPlist.GADApplicationIdentifier],
  }
}

const { config, manifest, infoPlist, adAppIds } = resolveConfig()

test('the app has its own identity', () => {
  expect(config).toMatchObject({
    name: 'Riposte',
    scheme: 'riposte',
    android: { package: 'app.riposte.guide' },
    ios: { bundleIdentifier: 'app.riposte.guide' },
  })
})

test('only network permissions are requested', () => {
  const requested = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
  expect(requested.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ])
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([])
})

test('both platforms always have an ad app id, and the build’s own when it gives one', () => {
  expect(adAppIds).toEqual(Array(2).fill(expect.stringMatching(/^ca-app-pub-\d+~\d+$/)))
  const own = { ADMOB_ANDROID_APP_ID: 'ca-app-pub-1~1', ADMOB_IOS_APP_ID: 'ca-app-pub-1~2' }
  expect(resolveConfig(own).adAppIds).toEqual(Object.values(own))
})
