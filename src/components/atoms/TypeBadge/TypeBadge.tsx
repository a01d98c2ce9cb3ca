import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { TYPES } from '../../../data/type-chart'
import { useLanguage } from '../../../i18n/context'
import { nameIn } from '../../../lib/names'
import { TYPE_COLOURS } from '../../../theme/theme'
import type { TypeId } from '../../../types/game'
import { Icon } from '../Icon/Icon'
import { Text } from '../Text/Text'

export function TypeBadge({ type }: { type: TypeId }): React.JSX.Element {
  const language = useLanguage()
  return (
    <View className="overflow-hidden rounded-full">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={1} height={1} fill={TYPE_COLOURS[type]} />
      </Svg>
      <View className="flex-row items-center gap-1 px-2.5 py-1">
        <Icon name={type} size={14} tone="on-type" />
        <Text size={12} weight="bold" tone="on-type">
          {nameIn(TYPES[type], language)}
        </Text>
      </View>
    </View>
  )
}
