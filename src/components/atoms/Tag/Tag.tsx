import { View } from 'react-native'

import { Text } from '../Text/Text'

const WASHES = {
  good: 'bg-good-wash',
  accent: 'bg-accent-wash',
  danger: 'bg-accent-wash',
  quiet: 'bg-well',
}

export function Tag({
  label,
  tone = 'quiet',
}: {
  label: string
  tone?: keyof typeof WASHES
}): React.JSX.Element {
  return (
    <View className={`shrink rounded-input px-2 py-px ${WASHES[tone]}`}>
      <Text size={12} weight="medium" tone={tone}>
        {label}
      </Text>
    </View>
  )
}
