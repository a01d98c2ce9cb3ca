import { View } from 'react-native'

import { Text } from '../../atoms/Text/Text'
import { Touch } from '../../atoms/Touch/Touch'

interface Props {
  message: string
  action?: { label: string; onPress: () => void }
}

export function Toast({ message, action }: Props): React.JSX.Element {
  return (
    <View
      role="status"
      className="min-h-12 w-full max-w-[420px] flex-row items-center rounded-card bg-ink"
    >
      <Text tone="page" weight="medium" className="flex-1 px-4 py-3">
        {message}
      </Text>
      {action && (
        <Touch onPress={action.onPress} className="min-h-12 justify-center px-4">
          <Text tone="page" weight="bold" className="underline">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  )
}
