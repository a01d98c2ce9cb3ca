import { useIsFocused } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import { Platform, View } from 'react-native'

/**
 * A phone keeps a covered screen laid out. A browser gives it no size, so its list would measure
 * every row as 0, mount them all and lose its place. There the navigators keep every screen
 * displayed, and `Scene` makes the covered ones invisible.
 */
export const KEEPS_COVERED_SCREENS = Platform.OS === 'web'

function Scene({ children }: PropsWithChildren): React.JSX.Element {
  const isCovered = !useIsFocused() && KEEPS_COVERED_SCREENS
  return (
    <View className={isCovered ? 'flex-1 web:[content-visibility:hidden]' : 'flex-1'}>
      {children}
    </View>
  )
}

export function sceneLayout({ children }: PropsWithChildren): React.JSX.Element {
  return <Scene>{children}</Scene>
}
