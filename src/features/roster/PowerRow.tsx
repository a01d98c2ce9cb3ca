import { memo, type ReactNode } from 'react'
import { View } from 'react-native'

import { CreatureName } from '../../components/atoms/CreatureName/CreatureName'
import { Portrait } from '../../components/atoms/Portrait/Portrait'
import { Text } from '../../components/atoms/Text/Text'
import { Row } from '../../components/molecules/Row/Row'
import { multiplierOf } from '../../data/type-chart'
import { useDictionary } from '../../i18n/context'
import { attackAt, effectivePower } from '../../lib/power'
import type { Query } from '../../search/query'
import type { Creature } from '../../types/creature'
import type { Opponent } from '../../types/game'
import { SkillLine } from './SkillLine'
import { useCatch } from './use-catch'

interface Props {
  creature: Creature
  opponent?: Opponent | null
  swapQuery?: Query
  onOpen: (creature: Creature) => void
  /** Under the skill. */
  children?: ReactNode
}

/** A creature with its power, and where that figure comes from. */
export const PowerRow = memo(function PowerRow({
  creature,
  opponent,
  swapQuery,
  onOpen,
  children,
}: Props) {
  const t = useDictionary()
  const caught = useCatch(creature)
  const attack = attackAt(creature, caught?.level)
  const source = caught ? t.finder.atLevel(caught.level, attack) : t.finder.atMax(attack)
  const plainSource = caught ? t.finder.level(caught.level) : t.finder.maxAttack
  return (
    <Row
      testID="power-row"
      onPress={() => onOpen(creature)}
      leading={<Portrait creature={creature} />}
      title={<CreatureName named={creature} />}
      subtitle={
        <>
          <SkillLine
            creature={creature}
            caught={caught}
            swapQuery={swapQuery}
            opponent={opponent}
          />
          {children}
        </>
      }
      trailing={
        <View className="items-end">
          <Text size={16} weight="bold" figure>
            {t.common.figure(effectivePower(creature, caught?.level, opponent?.type))}
          </Text>
          <Text size={12} tone={caught ? 'good' : 'quiet'} figure>
            {opponent
              ? `${source} × ${t.common.figure(multiplierOf(creature.type, opponent.type))}`
              : plainSource}
          </Text>
        </View>
      }
    />
  )
})
