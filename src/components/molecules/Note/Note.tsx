import { View } from 'react-native'

import { Icon } from '../../atoms/Icon/Icon'
import { Text } from '../../atoms/Text/Text'

interface Props {
  text: string
  /** A fault that needs the player, as opposed to a remark. */
  fault?: boolean
  className?: string
}

export function Note({ text, fault, className = '' }: Props): React.JSX.Element {
  const tone = fault ? 'danger' : 'quiet'
  return (
    <View role={fault ? 'alert' : undefined} className={`flex-row gap-2 ${className}`}>
      <View className="pt-0.5">
        <Icon name={fault ? 'warning' : 'info'} size={16} tone={tone} />
      </View>
      <Text tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  )
}
