import { View } from 'react-native'

import { Text } from '../src/components/atoms/Text/Text'
import type { Services } from '../src/native/services'

const LOAD_DELAY_MS = 400

/** No fill, unless `mode` is `placeholder`, or `consent` to be asked for consent first. */
export function createStandInAds(mode: string | undefined): Pick<Services, 'adBanner' | 'consent'> {
  const asksConsent = mode === 'consent'
  return {
    adBanner: {
      async load() {
        await new Promise((resolve) => setTimeout(resolve, LOAD_DELAY_MS))
        if (mode !== 'placeholder' && !asksConsent) return null
        return (
          <View className="h-[50px] w-80 items-center justify-center bg-well">
            <Text size={12} tone="quiet">
              320 × 50
            </Text>
          </View>
        )
      },
    },
    consent: {
      check: () =>
        Promise.resolve({ adsAllowed: !asksConsent, form: asksConsent ? 'due' : 'none' }),
      openForm: () => Promise.resolve({ adsAllowed: true, form: 'answered' }),
    },
  }
}
