import { useState } from 'react'
import { View } from 'react-native'
import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus as PrivacyOptions,
  AdsConsentStatus,
  BannerAd,
  BannerAdSize,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads'

import type { ConsentState, Services } from '../services'

const NO_ADS: ConsentState = { adsAllowed: false, form: 'none' }

/** `BannerAd` asks for an ad only once mounted, so it waits at height 0 until it has one. */
function Banner({ unitId }: { unitId: string }): React.JSX.Element {
  const [hasAd, setHasAd] = useState(false)
  return (
    <View aria-hidden={!hasAd} style={{ height: hasAd ? 'auto' : 0, overflow: 'hidden' }}>
      <BannerAd
        unitId={unitId}
        size={BannerAdSize.BANNER}
        onAdLoaded={() => setHasAd(true)}
        onAdFailedToLoad={() => setHasAd(false)}
      />
    </View>
  )
}

function stateOf(info: AdsConsentInfo): ConsentState {
  const adsAllowed = info.canRequestAds
  if (info.status === AdsConsentStatus.REQUIRED)
    return { adsAllowed, form: info.isConsentFormAvailable ? 'due' : 'none' }
  return {
    adsAllowed,
    form: info.privacyOptionsRequirementStatus === PrivacyOptions.REQUIRED ? 'answered' : 'none',
  }
}

/** With no unit id there is no banner, and nothing is asked of the network. */
export function createAdMob(unitId: string | undefined): Pick<Services, 'adBanner' | 'consent'> {
  return {
    adBanner: {
      async load() {
        if (!unitId) return null
        await mobileAds().initialize()
        return <Banner unitId={unitId} />
      },
    },
    consent: {
      check: async () => (unitId ? stateOf(await AdsConsent.requestInfoUpdate()) : NO_ADS),
      async openForm() {
        const { form } = stateOf(await AdsConsent.getConsentInfo())
        return stateOf(
          await (form === 'due' ? AdsConsent.showForm() : AdsConsent.showPrivacyOptionsForm()),
        )
      },
    },
  }
}
