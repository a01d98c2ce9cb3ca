import { Platform } from 'react-native'

import { deviceStore } from '../../src/storage/adapters/device-store'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

test('a value is stored, read and removed', async () => {
  await deviceStore.set('key', 'Évoli 🔥')
  expect(await deviceStore.get('key')).toBe('Évoli 🔥')
  await deviceStore.remove('key')
  expect(await deviceStore.get('key')).toBeNull()
})

test('Android keeps the last readable value rather than one that it could not read back', async () => {
  await deviceStore.set('key', 'small')
  const [{ status }] = await Promise.allSettled([deviceStore.set('key', 'é'.repeat(1_000_001))])
  const { length } = await deviceStore.get('key')
  expect([status, length]).toEqual(
    Platform.OS === 'android' ? ['rejected', 5] : ['fulfilled', 1_000_001],
  )
})
