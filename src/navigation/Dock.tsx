import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { View } from 'react-native'

import { BannerSlot } from '../features/ads/BannerSlot'
import { useStores } from '../features/stores/context'
import { useKeyboardInset } from '../native/use-keyboard-inset'
import { TabBar } from './TabBar'

const MIN_BOTTOM_GAP_PX = 12

/** The banner over the tab bar. Under the keyboard it folds away but stays mounted, and so keeps its ad. */
export function Dock(props: BottomTabBarProps): React.JSX.Element {
  const { feedback } = useStores()
  const isFolded = useKeyboardInset() > 0
  return (
    <View
      aria-hidden={isFolded}
      className={`overflow-hidden ${isFolded ? 'h-0' : ''}`}
      onLayout={({ nativeEvent }) => feedback.setState({ dockHeight: nativeEvent.layout.height })}
    >
      <BannerSlot />
      <View
        className="pt-2"
        style={{ paddingBottom: Math.max(props.insets.bottom, MIN_BOTTOM_GAP_PX) }}
      >
        <TabBar {...props} />
      </View>
    </View>
  )
}
