import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform, Text } from 'react-native'

import { renderApp, tap } from '../render-app'
import { createServices } from '../services'

jest.useFakeTimers()

const filled = () => ({ load: jest.fn(async () => <Text>An ad</Text>) })

test.each([
  ['rejects', { adBanner: { load: () => Promise.reject(new Error('Offline')) } }],
  ['never answers', { adBanner: { load: () => new Promise(() => {}) } }],
  ['cannot check consent', { consent: { check: () => Promise.reject(new Error('Offline')) } }],
])('a banner that %s takes no room', async (_, overrides) => {
  await renderApp('teams', createServices(overrides))
  expect(screen.getByTestId('banner')).toBeEmptyElement()
  expect(screen.getByText('No team yet')).toBeOnTheScreen()
})

test('the banner loads once for all tabs, and stays mounted under the keyboard', async () => {
  const adBanner = filled()
  await renderApp('teams', createServices({ adBanner }))
  const ad = screen.getByText('An ad')
  await tap('More', 'tab')
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow'
  await act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { height: 300, screenY: 544 } }),
  )

  expect(screen.queryByRole('tab')).toBeNull()
  expect(ad).toBeOnTheScreen()
  expect(adBanner.load).toHaveBeenCalledTimes(1)
})

test('the consent form opens only when asked for, and its invitation can be dismissed for good', async () => {
  const adBanner = filled()
  const consent = {
    check: async () => ({ adsAllowed: false, form: 'due' }),
    openForm: jest.fn(async () => ({ adsAllowed: true, form: 'answered' })),
  }
  const app = await renderApp('teams', createServices({ adBanner, consent }))
  await tap('Do not show this again')
  await app.restart('more')
  expect(screen.queryByText('Choose your ad privacy')).toBeNull()
  expect(consent.openForm).not.toHaveBeenCalled()
  expect(adBanner.load).not.toHaveBeenCalled()

  await tap('Ad privacy choices')
  expect(screen.getByText('An ad')).toBeOnTheScreen()
})
