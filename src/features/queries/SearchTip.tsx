import { View } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { useDictionary } from '../../i18n/context'

/** Holds the strip's place while it has nothing to offer, so that the list does not jump. */
export function SearchTip(): React.JSX.Element {
  const t = useDictionary()
  return (
    <View className="min-h-11 justify-center px-1">
      <Text size={12} tone="quiet">
        {t.search.tip}
      </Text>
    </View>
  )
}
