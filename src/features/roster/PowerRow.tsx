import { memo, type ReactNode } from 'react'

import { CreatureName } from '../../components/atoms/CreatureName/CreatureName'
import { Portrait } from '../../components/atoms/Portrait/Portrait'
import { Row } from '../../components/molecules/Row/Row'
import type { Query } from '../../search/query'
import type { Creature } from '../../types/creature'
import type { Opponent } from '../../types/game'
import { PowerFigure } from './PowerFigure'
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
  const caught = useCatch(creature)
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
        <PowerFigure creature={creature} level={caught?.level} opponentType={opponent?.type} />
      }
    />
  )
})
