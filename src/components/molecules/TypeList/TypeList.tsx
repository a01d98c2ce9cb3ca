import { View } from 'react-native'

import type { TypeId } from '../../../types/game'
import { Text } from '../../atoms/Text/Text'
import { TypeBadge } from '../../atoms/TypeBadge/TypeBadge'

export function TypeList({
  lead,
  types,
}: {
  lead?: string
  types: readonly TypeId[]
}): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {lead !== undefined && (
        <Text size={12} tone="quiet" className="mr-0.5">
          {lead}
        </Text>
      )}
      {types.map((type) => (
        <TypeBadge key={type} type={type} />
      ))}
    </View>
  )
}
