import { StatusBar } from 'expo-status-bar'
import mapKeys from 'lodash/mapKeys'
import { vars } from 'nativewind'
import { useMemo, type PropsWithChildren } from 'react'
import { useColorScheme, View } from 'react-native'

import colours from './colours.json'
import { ColoursContext } from './theme'

/** Supplies the colour variables that every class below it reads. */
export function ThemeRoot({ children }: PropsWithChildren): React.JSX.Element {
  const roles = useColorScheme() === 'dark' ? colours.dark : colours.light
  const variables = useMemo(() => vars(mapKeys(roles, (_, role) => `--${role}`)), [roles])
  return (
    <ColoursContext value={roles}>
      <StatusBar style="auto" />
      <View className="flex-1 bg-page" style={variables}>
        {children}
      </View>
    </ColoursContext>
  )
}
