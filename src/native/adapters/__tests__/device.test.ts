import { getLocales } from 'expo-localization'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'

import { createDevice } from '../device'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }))
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }))
jest.useFakeTimers()

test('the splash is held, then lifted even if the app never starts', () => {
  createDevice()
  expect(preventAutoHideAsync).toHaveBeenCalled()
  expect(hide).not.toHaveBeenCalled()
  jest.runAllTimers()
  expect(hide).toHaveBeenCalled()
})

test.each([
  [['fr', 'en'], 'fr'],
  [['de', 'fr'], 'fr'],
  [['ja', null], 'en'],
])('a device set to %j starts in %s', (codes, language) => {
  getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })))
  expect(createDevice().language).toBe(language)
})
