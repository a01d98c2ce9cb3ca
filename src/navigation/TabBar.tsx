import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { Icon } from '../components/atoms/Icon/Icon'
import { Text } from '../components/atoms/Text/Text'
import { Touch } from '../components/atoms/Touch/Touch'
import { useDictionary } from '../i18n/context'
import { useIsCompact } from '../theme/theme'
import type { TabRoutes } from '../types/routes'

const SIDE_MARGINS_PX = 28
const MAX_WIDTH_PX = 420
/** The capsule's border and padding, on both sides. */
const RIM_PX = 8
const SLIDE_MS = 240

export function TabBar({ state, navigation }: BottomTabBarProps): React.JSX.Element {
  const t = useDictionary()
  const isCompact = useIsCompact()
  const width = Math.min(useWindowDimensions().width - SIDE_MARGINS_PX, MAX_WIDTH_PX)
  const tabWidth = (width - RIM_PX) / state.routes.length
  const offset = state.index * tabWidth
  // Reanimated jumps straight there when the system asks for less motion.
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: SLIDE_MS }) }],
  }))

  return (
    <View className="self-center rounded-full border border-line bg-card p-[3px]" style={{ width }}>
      <View role="tablist" className="flex-row">
        <Animated.View
          style={[{ position: 'absolute', top: 0, bottom: 0, width: tabWidth }, slide]}
        >
          <View className="flex-1 rounded-full bg-page" />
        </Animated.View>
        {state.routes.map(({ key, name }, index) => {
          const tab = name.toLowerCase() as Lowercase<keyof TabRoutes>
          const isOpen = index === state.index
          const tone = isOpen ? 'accent' : 'quiet'

          function open(): void {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
            if (!isOpen) navigation.navigate(name)
          }

          return (
            <Touch
              key={key}
              role="tab"
              aria-selected={isOpen}
              onPress={open}
              className="h-[58px] flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={tab} size={22} tone={tone} />
              <Text
                size={12}
                weight="medium"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                className={isCompact ? 'tracking-[-0.5px]' : ''}
              >
                {t[tab].title}
              </Text>
            </Touch>
          )
        })}
      </View>
    </View>
  )
}
