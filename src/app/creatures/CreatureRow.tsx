import { memo } from 'react'
import { View } from 'react-native'

import { CreatureName } from '../../components/atoms/CreatureName/CreatureName'
import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { Text } from '../../components/atoms/Text/Text'
import { Touch } from '../../components/atoms/Touch/Touch'
import { TypeDisc } from '../../components/atoms/TypeDisc/TypeDisc'
import { TYPES } from '../../data/type-chart'
import { SkillLine } from '../../features/roster/SkillLine'
import { Star } from '../../features/roster/Star'
import { useCatch } from '../../features/roster/use-catch'
import { useStores } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nameIn, paddedNumber } from '../../lib/names'
import type { Query } from '../../search/query'
import type { Creature } from '../../types/creature'
import { COLUMNS, FIXED_COLUMN_TEXT_SCALE } from './columns'

interface Props {
  creature: Creature
  /** Puts the number above the name, to leave the name room. */
  compact: boolean
  swapQuery: Query | undefined
  /** Its name in the other language, when that is why it is listed. */
  foundAs: string | undefined
  onOpen: (creature: Creature) => void
}

export const CreatureRow = memo(function CreatureRow({
  creature,
  compact,
  swapQuery,
  foundAs,
  onOpen,
}: Props) {
  const t = useDictionary()
  const language = useLanguage()
  const { roster } = useStores()
  const caught = useCatch(creature)
  const number = (
    <Text
      size={12}
      tone="quiet"
      figure
      maxFontSizeMultiplier={FIXED_COLUMN_TEXT_SCALE}
      className={compact ? '' : `pl-3 ${COLUMNS.no}`}
    >
      {paddedNumber(creature.number)}
    </Text>
  )

  return (
    <View testID="creature-row" className="flex-row items-center">
      <Touch
        className="min-h-14 flex-1 flex-row items-center py-2"
        onPress={() => onOpen(creature)}
      >
        {!compact && number}
        <View className={`flex-1 ${compact ? 'pl-3' : ''}`}>
          {compact && number}
          <CreatureName named={creature} />
          {foundAs !== undefined && (
            <Text size={12} tone="accent">
              {foundAs}
            </Text>
          )}
          <SkillLine creature={creature} caught={caught} swapQuery={swapQuery} />
        </View>
        <View className={COLUMNS.type}>
          <TypeDisc type={creature.type} size={28} label={nameIn(TYPES[creature.type], language)} />
        </View>
        <Text size={16} weight="bold" figure className={`text-center ${COLUMNS.atk}`}>
          {creature.maxAttack}
        </Text>
      </Touch>
      <Star creature={creature} />
      <IconButton
        icon={caught ? 'caught' : 'uncaught'}
        role="checkbox"
        aria-checked={caught !== undefined}
        label={t.creatures.catchOf(nameIn(creature, language))}
        tone={caught ? 'good' : 'idle'}
        onPress={() => void roster.setCaught(creature, !caught)}
      />
    </View>
  )
})
