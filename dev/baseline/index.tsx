import '../../global.css'

import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular'
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { FlashList } from '@shopify/flash-list'
import { registerRootComponent } from 'expo'
import { useFonts } from 'expo-font'
import Star from 'lucide-react-native/icons/star'
import { Text, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

// One line on Riposte's libraries: what the benchmark holds the launch against.

const Tab = createBottomTabNavigator()
const Stack = createNativeStackNavigator()

function Line(): React.JSX.Element {
  return (
    <FlashList
      data={['One line']}
      renderItem={({ item }) => (
        <View testID="creature-row" className="flex-row">
          <Star />
          <Text className="font-400">{item}</Text>
        </View>
      )}
    />
  )
}

function Tabs(): React.JSX.Element {
  return (
    <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Line" component={Line} />
    </Tab.Navigator>
  )
}

function Baseline(): React.JSX.Element | null {
  const [hasFont] = useFonts({ Figtree_400Regular })
  if (!hasFont) return null
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
          </Stack.Navigator>
        </NavigationContainer>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  )
}

registerRootComponent(Baseline)
