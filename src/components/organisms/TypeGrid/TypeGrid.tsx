import { View } from 'react-native'

import { TYPES } from '../../../data/type-chart'
import { useLanguage } from '../../../i18n/context'
import { nameIn } from '../../../lib/names'
import { useIsCompact } from '../../../theme/theme'
import { TYPE_IDS, type TypeId } from '../../../types/game'
import { Chip, type ChipProps } from '../../molecules/Chip/Chip'

export function TypeGrid({
  chipOf,
}: {
  chipOf: (type: TypeId) => Partial<ChipProps>
}): React.JSX.Element {
  const language = useLanguage()
  const width = useIsCompact() ? 'w-1/2' : 'w-1/3'
  return (
    <View className="-mx-0.5 flex-row flex-wrap">
      {TYPE_IDS.map((type) => (
        <Chip
          key={type}
          cell
          type={type}
          label={nameIn(TYPES[type], language)}
          className={`px-0.5 ${width}`}
          {...chipOf(type)}
        />
      ))}
    </View>
  )
}
