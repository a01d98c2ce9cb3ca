import '../global.css'

import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular'
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold'
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold'
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { useFonts } from 'expo-font'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { CrashScreen } from './app/fallbacks/CrashScreen'
import { CrashGuard } from './components/organisms/CrashGuard/CrashGuard'
import { FeedbackLayer } from './features/feedback/FeedbackLayer'
import { StoresContext } from './features/stores/context'
import { createStores } from './features/stores/create-stores'
import { useLoaded } from './features/stores/use-loaded'
import { LanguageContext } from './i18n/context'
import type { Services } from './native/services'
import { Navigator } from './navigation/Navigator'
import { ThemeRoot } from './theme/ThemeRoot'

export function App({ services }: { services: Services }): React.JSX.Element {
  const [stores] = useState(() => createStores(services))
  const language = useStore(stores.documents.settings, (settings) => settings.language)
  const [hasFonts, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
  })
  const isReady = useLoaded(stores) && (hasFonts || fontError !== null)

  useEffect(() => {
    if (!isReady) return
    stores.device.hideSplash()
    void stores.ads.getState().start()
  }, [isReady, stores])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresContext value={stores}>
          <LanguageContext value={language}>
            <ThemeRoot>
              <CrashGuard fallback={(retry) => <CrashScreen onRetry={retry} />}>
                {isReady && (
                  <FeedbackLayer>
                    <BottomSheetModalProvider>
                      <Navigator />
                    </BottomSheetModalProvider>
                  </FeedbackLayer>
                )}
              </CrashGuard>
            </ThemeRoot>
          </LanguageContext>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
