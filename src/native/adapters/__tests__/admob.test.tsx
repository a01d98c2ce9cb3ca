import { act, render, screen } from '@testing-library/react-native'
import mobileAds, { AdsConsent, BannerAd } from 'react-native-google-mobile-ads'

import { createAdMob } from '../admob'

jest.mock('react-native-google-mobile-ads', () => {
  const module = { initialize: jest.fn(async () => []) }
  return {
    __esModule: true,
    default: () => module,
    AdsConsent: {
      requestInfoUpdate: jest.fn(),
      getConsentInfo: jest.fn(),
      showForm: jest.fn(),
      showPrivacyOptionsForm: jest.fn(),
    },
    AdsConsentStatus: { REQUIRED: 'REQUIRED' },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: jest.fn(() => null),
    BannerAdSize: { BANNER: 'BANNER' },
  }
})

const info = (status, privacyOptionsRequirementStatus) => ({
  status,
  privacyOptionsRequirementStatus,
  canRequestAds: status !== 'REQUIRED',
  isConsentFormAvailable: true,
})

beforeEach(() => jest.clearAllMocks())

test('with no unit id there is no view and no request', async () => {
  const { adBanner, consent } = createAdMob(undefined)
  expect(await consent.check()).toEqual({ adsAllowed: false, form: 'none' })
  expect(await adBanner.load()).toBeNull()
  expect(AdsConsent.requestInfoUpdate).not.toHaveBeenCalled()
  expect(mobileAds().initialize).not.toHaveBeenCalled()
})

test('the view is mounted at height 0, and opens only while it has an ad', async () => {
  render(await createAdMob('unit').adBanner.load())
  const [{ unitId, onAdLoaded, onAdFailedToLoad }] = BannerAd.mock.lastCall
  const height = () => screen.toJSON().props.style.height
  expect([unitId, height()]).toEqual(['unit', 0])
  act(() => onAdLoaded({ width: 320, height: 50 }))
  expect(height()).toBe('auto')
  act(() => onAdFailedToLoad(new Error('no-fill')))
  expect(height()).toBe(0)
})

test.each([
  ['NOT_REQUIRED', 'NOT_REQUIRED', { adsAllowed: true, form: 'none' }],
  ['REQUIRED', 'REQUIRED', { adsAllowed: false, form: 'due' }],
  ['OBTAINED', 'REQUIRED', { adsAllowed: true, form: 'answered' }],
])('checking a status of %s opens no form', async (status, options, state) => {
  AdsConsent.requestInfoUpdate.mockResolvedValue(info(status, options))
  expect(await createAdMob('unit').consent.check()).toEqual(state)
  expect(AdsConsent.showForm).not.toHaveBeenCalled()
})

test.each([
  ['REQUIRED', 'showForm'],
  ['OBTAINED', 'showPrivacyOptionsForm'],
])('with a status of %s the form is %s', async (status, call) => {
  AdsConsent.getConsentInfo.mockResolvedValue(info(status, 'REQUIRED'))
  AdsConsent[call].mockResolvedValue(info('OBTAINED', 'REQUIRED'))
  expect(await createAdMob('unit').consent.openForm()).toEqual({
    adsAllowed: true,
    form: 'answered',
  })
  expect(AdsConsent[call]).toHaveBeenCalledTimes(1)
})
