import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { AdvancedSearchScreen } from '../app/advanced-search/AdvancedSearchScreen'
import { SkillPickerScreen } from '../app/advanced-search/SkillPickerScreen'
import { CreatureDetailScreen } from '../app/creature-detail/CreatureDetailScreen'
import { CreaturesScreen } from '../app/creatures/CreaturesScreen'
import { NotFoundScreen } from '../app/fallbacks/NotFoundScreen'
import { FinderScreen } from '../app/finder/FinderScreen'
import { MoreScreen } from '../app/more/MoreScreen'
import { SavedSearchesScreen } from '../app/searches/SavedSearchesScreen'
import { SearchHelpScreen } from '../app/searches/SearchHelpScreen'
import { SkillDetailScreen } from '../app/skills/SkillDetailScreen'
import { SkillsScreen } from '../app/skills/SkillsScreen'
import { StageDetailScreen } from '../app/stage-detail/StageDetailScreen'
import { OpponentPickerScreen } from '../app/stages/OpponentPickerScreen'
import { StagesScreen } from '../app/stages/StagesScreen'
import { SlotPickerScreen } from '../app/team-editor/SlotPickerScreen'
import { TeamEditorScreen } from '../app/team-editor/TeamEditorScreen'
import { TeamsScreen } from '../app/teams/TeamsScreen'
import { useColours } from '../theme/theme'
import type { StackRoutes, TabRoutes } from '../types/routes'
import { Dock } from './Dock'
import { linking } from './links'
import { KEEPS_COVERED_SCREENS, sceneLayout } from './Scene'

const Tab = createBottomTabNavigator<TabRoutes>()
const Stack = createNativeStackNavigator<StackRoutes>()

// `getComponent` leaves a screen's modules unread until it first opens.

function Tabs(): React.JSX.Element {
  return (
    <Tab.Navigator
      backBehavior="history"
      detachInactiveScreens={!KEEPS_COVERED_SCREENS}
      screenLayout={sceneLayout}
      tabBar={(props) => <Dock {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Creatures" getComponent={() => CreaturesScreen} />
      <Tab.Screen name="Finder" getComponent={() => FinderScreen} />
      <Tab.Screen name="Teams" getComponent={() => TeamsScreen} />
      <Tab.Screen name="Stages" getComponent={() => StagesScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  )
}

export function Navigator(): React.JSX.Element {
  const { page } = useColours()
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  )
  const animation = useReducedMotion() ? 'none' : 'default'
  const presentation = KEEPS_COVERED_SCREENS ? 'transparentModal' : 'card'
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={sceneLayout}
        screenOptions={{ headerShown: false, animation, presentation }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="AdvancedSearch" getComponent={() => AdvancedSearchScreen} />
        <Stack.Screen name="SkillPicker" getComponent={() => SkillPickerScreen} />
        <Stack.Screen name="SavedSearches" getComponent={() => SavedSearchesScreen} />
        <Stack.Screen name="SearchHelp" getComponent={() => SearchHelpScreen} />
        <Stack.Screen name="OpponentPicker" getComponent={() => OpponentPickerScreen} />
        <Stack.Screen name="CreatureDetail" getComponent={() => CreatureDetailScreen} />
        <Stack.Screen name="Skills" getComponent={() => SkillsScreen} />
        <Stack.Screen name="SkillDetail" getComponent={() => SkillDetailScreen} />
        <Stack.Screen name="StageDetail" getComponent={() => StageDetailScreen} />
        <Stack.Screen name="TeamEditor" getComponent={() => TeamEditorScreen} />
        <Stack.Screen name="SlotPicker" getComponent={() => SlotPickerScreen} />
        <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
