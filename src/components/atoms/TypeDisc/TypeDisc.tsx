import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { TYPE_COLOURS } from '../../../theme/theme'
import type { TypeId } from '../../../types/game'
import { Icon } from '../Icon/Icon'

interface Props {
  type: TypeId
  size?: number
  /** For screen readers, where no text beside it names the type. */
  label?: string
}

export const TypeDisc = memo(function TypeDisc({ type, size = 22, label }: Props) {
  const radius = size / 2
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      className="items-center justify-center"
    >
      <Svg width={size} height={size}>
        <Circle cx={radius} cy={radius} r={radius} fill={TYPE_COLOURS[type]} />
      </Svg>
      <View className="absolute">
        <Icon name={type} size={2 * Math.round(size * 0.3)} tone="on-type" />
      </View>
    </View>
  )
})
