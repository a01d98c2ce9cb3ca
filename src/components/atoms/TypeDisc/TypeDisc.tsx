import { memo } from 'react'
import { View } from 'react-native'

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
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: TYPE_COLOURS[type] }}
    >
      <Icon name={type} size={2 * Math.round(size * 0.3)} tone="on-type" />
    </View>
  )
})
