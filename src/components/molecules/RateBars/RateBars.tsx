import { View } from 'react-native'

import { useDictionary } from '../../../i18n/context'
import { MATCH_SIZES, type Rates } from '../../../types/skill'
import { Meter } from '../../atoms/Meter/Meter'
import { Text } from '../../atoms/Text/Text'

export function RateBars({ rates }: { rates: Rates }): React.JSX.Element {
  const t = useDictionary()
  return (
    <View className="gap-1.5">
      {rates.map((rate, at) => (
        <View key={at} accessible className="flex-row items-center gap-3">
          <Text size={12} tone="quiet" figure>
            {t.guide.match(MATCH_SIZES[at]!)}
          </Text>
          <Meter share={rate / 100} className="flex-1" />
          <Text weight="bold" figure className="min-w-11 text-right">
            {t.common.percent(rate)}
          </Text>
        </View>
      ))}
    </View>
  )
}
