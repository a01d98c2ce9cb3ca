import { View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '../../components/atoms/Button/Button'
import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { CrashGuard } from '../../components/organisms/CrashGuard/CrashGuard'
import { useDictionary } from '../../i18n/context'
import { useDocument, useStores } from '../stores/context'

/** The banner, the invitation to answer the consent form, or nothing at all. */
export function BannerSlot(): React.JSX.Element {
  const t = useDictionary()
  const { ads, documents } = useStores()
  const { view, form, openConsentForm } = useStore(ads)
  const isDismissed = useDocument('memory', (memory) => memory.consentInviteDismissed)

  return (
    <View testID="banner" className="items-center">
      <CrashGuard fallback={() => null}>{view}</CrashGuard>
      {form === 'due' && !isDismissed && (
        <View className="w-full max-w-[420px] flex-row items-center justify-between px-2">
          <Button
            look="plain"
            icon="privacy"
            label={t.more.consentInvite}
            className="shrink"
            onPress={() => void openConsentForm()}
          />
          <IconButton
            icon="close"
            size={18}
            tone="quiet"
            label={t.more.dismissInvite}
            onPress={() =>
              documents.memory.update((memory) => ({ ...memory, consentInviteDismissed: true }))
            }
          />
        </View>
      )}
    </View>
  )
}
